import { useLingui } from '@lingui/react/macro';
import type { Box, ConfirmationConflict } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import { getWorkingSetStart } from '@snackbox/core/rules/box-date';
import { hasConfirmation } from '@snackbox/core/rules/confirmation';
import { findDeliveryToCurrentNumber } from '@snackbox/core/rules/deliveries';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FilledLunchbox } from '../../../pictures/lunchbox';
import { useRecipients } from '../../../state/use-household';
import { useToday } from '../../../state/use-services';
import { Row, Stack } from '../../../ui/layout';
import { Banner } from '../../../ui/status';
import { useTheme } from '../../../ui/theme';
import { DeliveryStatus } from '../delivery-status';
import { BoxActions } from './box-actions';
import { PackingList } from './packing-list';
import { useBoxContents } from './use-box-contents';

const BOX_WIDTH = 124;

/** At a text scale of 1. With less room the list moves below the box. */
const MIN_LIST_WIDTH = 160;

function RecipientStatuses({ box }: { readonly box: Box }): ReactNode {
  const recipients = useRecipients().filter((recipient) => recipient.enabled);
  if (recipients.length === 0) return null;
  return (
    <Stack gap="xs">
      {recipients.map((recipient) => (
        <DeliveryStatus
          key={recipient.id}
          subject={recipient.label}
          delivery={findDeliveryToCurrentNumber(box, recipient)}
        />
      ))}
    </Stack>
  );
}

function ConflictBanner({ conflict }: { readonly conflict: ConfirmationConflict }): ReactNode {
  const { t } = useLingui();
  const messages: Record<ConfirmationConflict, string> = {
    'confirmation-outdated': t`An earlier choice arrived late from another device. This newer box is the one to pack.`,
    'daily-limit-reached': t`A different choice arrived from another device after the daily limit. This box is the one to pack.`,
  };
  return <Banner tone="warning" icon={Info} text={messages[conflict]} />;
}

export interface BoxProps {
  readonly box: Box;
  readonly child: Child;
}

export function BoxDetails({ box, child }: BoxProps): ReactNode {
  const { textScale } = useTheme();
  const today = useToday();
  const slots = useBoxContents(box);
  const isCurrent = box.date >= today;
  const isInWorkingSet = box.date >= getWorkingSetStart(today);
  if (slots.every((snack) => snack === null)) return null;

  return (
    <>
      {box.conflict && <ConflictBanner conflict={box.conflict} />}
      <Row gap="lg" wraps isCentered>
        <FilledLunchbox color={child.color} width={BOX_WIDTH} slots={slots} />
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LIST_WIDTH * textScale }}>
          <PackingList slots={slots} showsStock={isCurrent} />
        </View>
      </Row>
      {hasConfirmation(box) && <RecipientStatuses box={box} />}
      {hasConfirmation(box) && isInWorkingSet && (
        <BoxActions box={box} allowsUnlock={isCurrent && !child.deleted} />
      )}
    </>
  );
}
