import { useLingui } from '@lingui/react/macro';
import { createResendRequest, type ResendRequest } from '@snackbox/core/commands/resend';
import type { ConfirmedBox } from '@snackbox/core/rules/confirmation';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecipients, useSubmitCommand } from '../../../state/use-household';
import { useServerAction } from '../../../state/use-server-action';
import { useAccount } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { ErrorMessage } from '../../../ui/status';
import { useSendCooldown } from '../../../ui/timing';

interface BoxActionsProps {
  readonly box: ConfirmedBox;
  /** False for past boxes, which no builder opens. */
  readonly allowsUnlock: boolean;
}

export function BoxActions({ box, allowsUnlock }: BoxActionsProps): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const submitCommand = useSubmitCommand();
  const { isCoolingDown, startCooldown } = useSendCooldown();
  const resendRequest = createResendRequest(box, useRecipients());
  const resend = useServerAction((body: ResendRequest) =>
    callApi('resendBox', { params: { id: box.id }, body }),
  );

  function unlockBox(): Promise<boolean> {
    const { childId, date, confirmation } = box;
    return submitCommand({ type: 'unlockBox', childId, date, confirmationId: confirmation.id });
  }

  function resendBox(): Promise<boolean> {
    startCooldown();
    return resend.runAction(resendRequest);
  }

  const canUnlock = allowsUnlock && !box.unlocked;
  const canResend = resendRequest.recipients.length > 0;
  if (!canUnlock && !canResend) return null;
  return (
    <>
      {canResend && <ErrorMessage message={resend.errorMessage} />}
      <Row wraps style={styles.buttons}>
        {canUnlock && <Button label={t`Unlock`} icon={LockOpen} onPress={unlockBox} />}
        {canResend && (
          <Button
            variant="primary"
            label={t`Resend`}
            icon={RefreshCw}
            isDisabled={isCoolingDown}
            onPress={resendBox}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
