import { App } from '@snackbox/app/src/app';
import { AppShell } from '@snackbox/app/src/app-shell';
import type { Device } from '@snackbox/app/src/device/device';
import { selectLanguage } from '@snackbox/core/records/language';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { BlockedScreen } from './blocked-screen';
import type { TabOwnership } from './tab-ownership';

interface BrowserAppProps {
  readonly device: Device;
  readonly ownership: TabOwnership;
}

/** Mounts `App` only while this tab owns the store. Unmounting it closes its sync client. */
export function BrowserApp({ device, ownership }: BrowserAppProps): ReactNode {
  const status = useStore(ownership.store);
  if (status === 'pending') return null;
  if (status === 'owner') return <App device={device} />;

  return (
    <AppShell device={device} language={selectLanguage(device.languageTags)} appearance="system">
      <BlockedScreen reason={status} onTakeOwnership={ownership.takeOwnership} />
    </AppShell>
  );
}
