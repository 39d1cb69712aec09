import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toaster as SonnerToaster, toast } from 'sonner-native';
import { useStore } from 'zustand';
import { useConnection, useSyncState } from '../state/use-household';
import { AccountContext, useServices, useShowRejection } from '../state/use-services';
import { Icon } from '../ui/icon';
import { useTextMetrics } from '../ui/text';
import { READABLE_WIDTH, useTheme } from '../ui/theme';

const TOAST_DURATIONS_MS = { error: 8000, success: 3000 };

/** Rejections stay on disk until this has shown them, so a restart does not lose one. */
function RejectionReporter(): ReactNode {
  const { syncClient } = useConnection();
  const rejections = useSyncState((state) => state.rejections);
  const showRejection = useShowRejection();

  useEffect(() => {
    if (rejections.length === 0) return;
    const codes = new Set(rejections.map(({ code }) => code));
    for (const code of codes) showRejection(code);
    void syncClient.dismissRejections(rejections);
  }, [rejections, showRejection, syncClient]);

  return null;
}

export function Toaster(): ReactNode {
  const { colors, scheme } = useTheme();
  const textMetrics = useTextMetrics('caption');
  const { device, toastQueue } = useServices();
  const { toasts } = useStore(toastQueue);
  const hasHousehold = Boolean(useContext(AccountContext)?.connection);

  useEffect(() => {
    if (toasts.length === 0) return;
    for (const { kind, message } of toasts) {
      // The message is the id, so a repeated toast replaces the visible one.
      toast[kind](message, { id: message, duration: TOAST_DURATIONS_MS[kind] });
      device.announceToScreenReader(message);
    }
    toastQueue.setState((state) => ({
      toasts: state.toasts.filter((queuedToast) => !toasts.includes(queuedToast)),
    }));
  }, [toasts, toastQueue, device]);

  return (
    <View style={styles.overlay}>
      <SonnerToaster
        theme={scheme}
        // iOS treats that overlay as modal, which would trap VoiceOver in a toast.
        fullWindowOverlay={false}
        icons={{
          error: <Icon glyph={CircleAlert} color="danger" />,
          success: <Icon glyph={CircleCheck} color="success" />,
        }}
        toastOptions={{
          style: { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1 },
          titleStyle: { ...textMetrics.style, fontWeight: 'normal', color: colors.text },
        }}
      />
      {hasHousehold && <RejectionReporter />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    height: '100%',
    pointerEvents: 'box-none',
  },
});
