import { useLingui } from '@lingui/react/macro';
import { MessageScreen } from '@snackbox/app/src/ui/message-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import type { BlockedReason } from './tab-ownership';

interface BlockedScreenProps {
  readonly reason: BlockedReason;
  readonly onTakeOwnership: () => void;
}

/** Says why the app cannot run in this tab, and what to do about it. */
export function BlockedScreen({ reason, onTakeOwnership }: BlockedScreenProps): ReactNode {
  const { t } = useLingui();

  switch (reason) {
    case 'owned-elsewhere':
      return (
        <MessageScreen
          icon={AppWindow}
          title={t`Snackbox is open in another tab`}
          message={t`It works in one tab at a time. Everything you saved there is here too.`}
          action={{ label: t`Use here`, onPress: onTakeOwnership }}
        />
      );
    case 'insecure-origin':
      return (
        <MessageScreen
          icon={ShieldAlert}
          title={t`Snackbox needs a secure address`}
          message={t`Open it at an address that starts with https://. The person who set up Snackbox for you can help.`}
        />
      );
    case 'unsupported-browser':
      return (
        <MessageScreen
          icon={AppWindow}
          title={t`Snackbox can't run in this browser`}
          message={t`Update the browser and allow this site to save data, or try another browser.`}
        />
      );
  }
}
