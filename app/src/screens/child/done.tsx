import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import type { ConfirmedBox } from '@snackbox/core/rules/confirmation';
import { getSendProgress, type SendProgress } from '@snackbox/core/sync/send-progress';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BoxDisplay } from '../../builder/box-display';
import { useSpokenText } from '../../builder/use-speech';
import { Avatar } from '../../pictures/avatar';
import { SymbolPicture } from '../../pictures/symbol-picture';
import { useSyncState } from '../../state/use-household';
import { useDevice } from '../../state/use-services';
import { Row } from '../../ui/layout';
import { ScaleIn } from '../../ui/motion';
import { CenteredScrollView, useScreenSize } from '../../ui/screen';
import { StatusPill, type Status } from '../../ui/status';
import { Heading } from '../../ui/text';
import { useHasElapsed, useTimeout } from '../../ui/timing';
import { Touchable } from '../../ui/touchable';

/** A burst of taps on "Yes" must neither skip this screen nor land on the picker. */
const TAP_GUARD_MS = 1500;
const AUTO_CLOSE_MS = 5000;
/** A request to a hanging server times out only after this screen has closed. */
const RESPONSE_OVERDUE_MS = 3000;

/** Speaking the send status any earlier would cut the title off. */
const TITLE_SPEECH_MS = 2500;

function useSendStatus(box: ConfirmedBox): Status {
  const { t } = useLingui();
  const isResponseOverdue = useHasElapsed(RESPONSE_OVERDUE_MS);
  const progress = useSyncState((state) => getSendProgress(state, box, { isResponseOverdue }));
  const statuses: Record<SendProgress, Status> = {
    sending: { tone: 'neutral', icon: Hourglass, text: t`Sending…` },
    'waiting-for-network': { tone: 'neutral', icon: CloudOff, text: t`Will send when online` },
    sent: { tone: 'success', icon: Send, text: t`Sent to your grown-ups` },
    stored: { tone: 'success', icon: Eye, text: t`Your grown-ups can see your box` },
  };
  return statuses[progress];
}

function Celebration({ child }: { readonly child: Child }): ReactNode {
  const avatarSize = Math.min(useScreenSize().height * 0.17, 150);
  return (
    <ScaleIn>
      <Row gap="lg">
        <SymbolPicture name="sparkles" size={avatarSize * 0.36} />
        <Avatar child={child} size={avatarSize} />
        <SymbolPicture name="partyPopper" size={avatarSize * 0.36} />
      </Row>
    </ScaleIn>
  );
}

interface DoneProps {
  readonly child: Child;
  readonly box: ConfirmedBox;
  readonly onClose: () => void;
}

export function Done({ child, box, onClose }: DoneProps): ReactNode {
  const { t } = useLingui();
  const { announceToScreenReader } = useDevice();
  const status = useSendStatus(box);
  const acceptsTaps = useHasElapsed(TAP_GUARD_MS);
  const isTitleSpoken = useHasElapsed(TITLE_SPEECH_MS);
  useTimeout(child.calm ? null : AUTO_CLOSE_MS, onClose);

  const childName = child.name;
  const title = t`Your box is ready, ${childName}!`;
  useEffect(() => {
    announceToScreenReader(`${title} ${status.text}`);
  }, [title, status.text, announceToScreenReader]);
  useSpokenText(child, isTitleSpoken ? status.text : title);

  const header = (
    <>
      <Celebration child={child} />
      <Heading variant="display" isCentered>
        {title}
      </Heading>
    </>
  );
  return (
    <CenteredScrollView>
      <BoxDisplay child={child} slots={box.confirmation.slots} header={header}>
        <StatusPill isLarge {...status} />
      </BoxDisplay>
      <Touchable
        label={t`Home`}
        disabled={!acceptsTaps}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
    </CenteredScrollView>
  );
}
