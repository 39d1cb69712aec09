import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Departure } from '../../../state/use-account-actions';
import { useRecipients, useRecords } from '../../../state/use-household';
import { useServerAction } from '../../../state/use-server-action';
import { ConfirmDialog } from '../../../ui/dialog';
import { Banner, ErrorMessage } from '../../../ui/status';
import { Text } from '../../../ui/text';
import { Checkbox } from '../../../ui/toggles';
import { UnsentWorkWarning } from './unsent-work-warning';

interface DepartureDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly onDepart: (departure: Departure) => Promise<void>;
  readonly onCancel: () => void;
}

/** Confirms leaving the household, whether or not the account is deleted too. */
export function DepartureDialog({ onDepart, ...dialogProps }: DepartureDialogProps): ReactNode {
  const { t } = useLingui();
  const recipients = useRecipients();
  const isLastMember = useRecords('members').size === 1;
  const [recipientIds, setRecipientIds] = useState<string[]>([]);
  const departure = useServerAction(onDepart);

  function setRecipientSelected(recipientId: string, isSelected: boolean): void {
    const otherIds = recipientIds.filter((id) => id !== recipientId);
    setRecipientIds(isSelected ? [...otherIds, recipientId] : otherIds);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={() => departure.runAction({ recipientIds, allowHouseholdDeletion: isLastMember })}
    >
      <UnsentWorkWarning />
      {isLastMember && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          text={t`You are the last member. The household is deleted for good, with its children, snacks, photos and history.`}
        />
      )}
      {!isLastMember && recipients.length > 0 && (
        <View>
          <Text variant="label">{t`Should any recipients go too?`}</Text>
          {recipients.map(({ id, label }) => (
            <Checkbox
              key={id}
              label={label}
              value={recipientIds.includes(id)}
              onChange={(isSelected) => setRecipientSelected(id, isSelected)}
            />
          ))}
        </View>
      )}
      <ErrorMessage message={departure.errorMessage} />
    </ConfirmDialog>
  );
}
