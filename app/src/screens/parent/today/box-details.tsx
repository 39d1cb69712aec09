import { useLingui } from '@lingui/react/macro';
import type { Box } from '@snackbox/core/records/box';
import type { Recipient } from '@snackbox/core/records/recipient';
import { hasConfirmation } from '@snackbox/core/rules/confirmation';
import { findDeliveryToCurrentNumber, findWarningDelivery } from '@snackbox/core/rules/deliveries';
import type { ReactNode } from 'react';
import { FilledLunchbox } from '../../../pictures/lunchbox';
import { useRecipients, useSyncState } from '../../../state/use-household';
import { FlexColumn, Row } from '../../../ui/layout';
import { DeliveryStatus } from '../delivery-status';
import { BoxActions } from './box-actions';
import { BoxBanners } from './box-banners';
import { PackingList } from './packing-list';
import { useBoxFacts, type BoxProps } from './use-box-facts';

const BOX_WIDTH = 112;
const MIN_LIST_WIDTH = 170;

function RecipientStatus({
  box,
  recipient,
}: {
  readonly box: Box;
  readonly recipient: Recipient;
}): ReactNode {
  const { t } = useLingui();
  const { label } = recipient;
  const warningDelivery = useSyncState(({ view }) => findWarningDelivery(box, recipient, view));
  return (
    <>
      <DeliveryStatus subject={label} delivery={findDeliveryToCurrentNumber(box, recipient)} />
      {warningDelivery && (
        <DeliveryStatus subject={t`Warning to ${label}`} delivery={warningDelivery} />
      )}
    </>
  );
}

export function BoxDetails({ box, child }: BoxProps): ReactNode {
  const facts = useBoxFacts({ box, child });
  const recipients = useRecipients().filter((recipient) => recipient.enabled);
  const hasContents = facts.slots.some((snack) => snack !== null);
  const isTickable = hasConfirmation(box) && facts.isCurrent && !box.packing.packed;
  const unpackableIds = [
    ...facts.allergyWarnings.map(({ snack }) => snack.id),
    ...(facts.swap?.snackIds ?? []),
  ];

  return (
    <>
      <BoxBanners box={box} child={child} facts={facts} />
      {hasContents && (
        <Row gap="md" wraps isCentered>
          <FilledLunchbox
            color={child.color}
            width={BOX_WIDTH}
            slots={facts.slots}
            unavailableIds={unpackableIds}
          />
          <FlexColumn minWidth={MIN_LIST_WIDTH}>
            <PackingList child={child} facts={facts} tickableBox={isTickable ? box : undefined} />
          </FlexColumn>
        </Row>
      )}
      {hasConfirmation(box) && recipients.length > 0 && (
        <Row wraps>
          {recipients.map((recipient) => (
            <RecipientStatus key={recipient.id} box={box} recipient={recipient} />
          ))}
        </Row>
      )}
      <BoxActions box={box} child={child} facts={facts} />
    </>
  );
}
