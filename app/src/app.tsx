import { useLingui } from '@lingui/react/macro';
import { QueryClientProvider } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { AppShell } from './app-shell';
import type { Device } from './device/device';
import { Navigation } from './navigation/navigation';
import { PictureSourcesProvider } from './state/picture-sources-provider';
import { openServices, type Services } from './state/services';
import { getDefaultSettings } from './state/settings';
import { AccountContext, ServicesContext } from './state/use-services';
import { ToastHost } from './toasts/toast-host';
import { MessageScreen } from './ui/message-screen';

function RunningApp({ services }: { readonly services: Services }): ReactNode {
  const { account } = useStore(services.account.store);
  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <QueryClientProvider client={services.queryClient}>
          <PictureSourcesProvider>
            <Navigation />
          </PictureSourcesProvider>
          <ToastHost />
        </QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
}

function StartupError({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <MessageScreen
      icon={HardDrive}
      title={t`Can't open this device's storage`}
      message={t`Nothing has been deleted. Check that the device is unlocked and has free space.`}
      action={{ label: t`Try again`, onPress: onRetry }}
    />
  );
}

export function App({ device }: { readonly device: Device }): ReactNode {
  const [services, setServices] = useState<Services>();
  const [hasFailed, setHasFailed] = useState(false);
  const [defaultSettingsStore] = useState(() =>
    createStore(() => getDefaultSettings(device.languageTags)),
  );
  const { language, appearance } = useStore(services?.settings.store ?? defaultSettingsStore);

  useEffect(() => {
    if (hasFailed) return undefined;
    let isCancelled = false;
    const opening = openServices(device).catch(() => undefined);
    void Promise.all([opening, device.fontsReady]).then(([opened]) => {
      if (isCancelled) return;
      setServices(opened);
      setHasFailed(opened === undefined);
    });
    return (): void => {
      isCancelled = true;
      void opening.then((opened) => opened?.close());
    };
  }, [device, hasFailed]);

  // One shell throughout, so that the insets are measured in parallel with the saved state.
  return (
    <AppShell device={device} language={language} appearance={appearance}>
      {services && <RunningApp services={services} />}
      {hasFailed && <StartupError onRetry={() => setHasFailed(false)} />}
    </AppShell>
  );
}
