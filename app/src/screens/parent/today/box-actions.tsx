import { useLingui } from '@lingui/react/macro';
import { createResendRequest, type ResendRequest } from '@snackbox/core/commands/resend';
import { getWorkingSetStart } from '@snackbox/core/rules/box-date';
import {
  getConfirmationKey,
  hasConfirmation,
  isDraft,
  type ConfirmedBox,
} from '@snackbox/core/rules/confirmation';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PackageCheck from 'lucide-react-native/icons/package-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSubmitCommand, useSyncState } from '../../../state/use-household';
import { useServerAction } from '../../../state/use-server-action';
import { useAccount, useToday } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { ErrorMessage } from '../../../ui/status';
import { useCooldown } from '../../../ui/timing';
import { useParentLinks } from '../parent-links';
import type { BoxFacts, BoxProps } from './use-box-facts';

/** The buttons move when one of them is used, so a double tap would hit its neighbor. */
const LAYOUT_SHIFT_GUARD_MS = 700;

interface BoxActionsProps extends BoxProps {
  readonly facts: BoxFacts;
}

function ResendAction({ box }: { readonly box: ConfirmedBox }): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const { isCoolingDown, startCooldown } = useCooldown();
  const view = useSyncState((state) => state.view);
  const request = createResendRequest(box, view);
  const resend = useServerAction((body: ResendRequest) =>
    callApi('resendBox', { params: { id: box.id }, body }),
  );

  function resendBox(): Promise<boolean> {
    startCooldown();
    return resend.runAction(request);
  }

  if (request.recipients.length === 0) return null;
  return (
    <>
      <ErrorMessage message={resend.errorMessage} />
      <Button label={t`Resend`} icon={RefreshCw} isDisabled={isCoolingDown} onPress={resendBox} />
    </>
  );
}

function CurrentBoxActions({ box, child, facts }: BoxActionsProps): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const submitCommand = useSubmitCommand();
  const { isCoolingDown, startCooldown } = useCooldown(LAYOUT_SHIFT_GUARD_MS);
  const { childId, date, packing } = box;
  const childName = child.name;

  function submitBoxCommand(
    type: 'unlockBox' | 'markPacked',
    confirmedBox: ConfirmedBox,
  ): Promise<boolean> {
    startCooldown();
    return submitCommand({ type, ...getConfirmationKey(confirmedBox) });
  }

  const canChoose = isDraft(box) || facts.swap !== undefined;
  const canPack = (!packing.packed || packing.outdated) && facts.allergyWarnings.length === 0;
  return (
    <Row wraps style={styles.buttons}>
      {canChoose && (
        <Button
          label={t`Choose for ${childName}`}
          icon={LayoutGrid}
          isDisabled={isCoolingDown}
          onPress={() => openPage('ParentBuilder', { childId, date })}
        />
      )}
      {hasConfirmation(box) && !box.unlocked && (
        <Button
          label={t`Unlock`}
          icon={LockOpen}
          isDisabled={isCoolingDown}
          onPress={() => submitBoxCommand('unlockBox', box)}
        />
      )}
      {hasConfirmation(box) && canPack && (
        <Button
          variant="primary"
          label={t`Packed`}
          icon={PackageCheck}
          isDisabled={isCoolingDown}
          onPress={() => submitBoxCommand('markPacked', box)}
        />
      )}
    </Row>
  );
}

export function BoxActions({ box, child, facts }: BoxActionsProps): ReactNode {
  const isInWorkingSet = box.date >= getWorkingSetStart(useToday());
  return (
    <>
      {hasConfirmation(box) && isInWorkingSet && <ResendAction box={box} />}
      {facts.isCurrent && !child.deleted && (
        <CurrentBoxActions box={box} child={child} facts={facts} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
