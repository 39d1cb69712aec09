import { useLingui } from '@lingui/react/macro';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactNode } from 'react';
import { useHasEnabledRecipient } from '../../state/use-household';
import { Banner } from '../../ui/status';

export function NoRecipientBanner(): ReactNode {
  const { t } = useLingui();
  if (useHasEnabledRecipient()) return null;
  return (
    <Banner
      tone="warning"
      icon={MessageSquareOff}
      text={t`Nobody gets texts. Add or switch on a recipient.`}
    />
  );
}
