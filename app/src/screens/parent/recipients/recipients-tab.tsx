import { useLingui } from '@lingui/react/macro';
import type { Recipient } from '@snackbox/core/records/recipient';
import { parseTextableNumber } from '@snackbox/core/rules/phone-number';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useRecipients, useSubmitCommand } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { Row, Stack } from '../../../ui/layout';
import { ListIcon, ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useCooldown } from '../../../ui/timing';
import { Switch } from '../../../ui/toggles';
import { DeliveryStatus } from '../delivery-status';
import { NoRecipientBanner } from '../no-recipient-banner';
import { useParentLinks } from '../parent-links';
import { ParentList } from '../parent-list';

interface RecipientProps {
  readonly recipient: Recipient;
}

function TestText({ recipient }: RecipientProps): ReactNode {
  const { t } = useLingui();
  const submitCommand = useSubmitCommand();
  const { isCoolingDown, startCooldown } = useCooldown();
  const { id: recipientId, label, testDelivery, phoneRevision } = recipient;
  const delivery = testDelivery?.phoneRevision === phoneRevision ? testDelivery : undefined;

  function sendTestText(): Promise<boolean> {
    startCooldown();
    return submitCommand({ type: 'sendTestText', recipientId });
  }

  return (
    <Row gap="md" wraps>
      <Button
        label={t`Send test text`}
        spokenLabel={t`Send test text to ${label}`}
        icon={Send}
        isDisabled={isCoolingDown || delivery?.status === 'pending'}
        onPress={sendTestText}
      />
      <Row aria-live="polite">
        {delivery && <DeliveryStatus subject={t`Test text`} delivery={delivery} />}
      </Row>
    </Row>
  );
}

function RecipientRow({ recipient }: RecipientProps): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const submitCommand = useSubmitCommand();
  const { id: recipientId, label } = recipient;
  const number = parseTextableNumber(recipient.phone);
  const phone = number.ok ? number.value.formatted : recipient.phone;

  function setEnabled(enabled: boolean): void {
    void submitCommand({ type: 'editRecipient', recipientId, fields: { enabled } });
  }

  return (
    <Stack gap="sm">
      <ListRow
        title={label}
        spokenLabel={`${label}, ${phone}`}
        picture={<ListIcon glyph={Smartphone} />}
        details={
          <Text variant="caption" color="quietText">
            {phone}
          </Text>
        }
        accessory={
          <Switch
            label={t`Send texts to ${label}`}
            value={recipient.enabled}
            onChange={setEnabled}
          />
        }
        onPress={() => openPage('RecipientEditor', { recordId: recipientId })}
      />
      {recipient.enabled && <TestText recipient={recipient} />}
    </Stack>
  );
}

export function RecipientsTab(): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const recipients = useRecipients();
  return (
    <ParentList
      header={
        <>
          {recipients.length > 0 && <NoRecipientBanner />}
          <Button
            variant="primary"
            label={t`Add recipient`}
            icon={Plus}
            onPress={() => openPage('RecipientEditor', {})}
          />
        </>
      }
      items={recipients}
      itemsPerScreen={5}
      renderItem={(recipient) => <RecipientRow recipient={recipient} />}
      emptyState={
        <Intro
          level={2}
          icon={MessageSquare}
          title={t`No recipients yet`}
          message={t`Add a mobile number to get a text with each box.`}
        />
      }
    />
  );
}
