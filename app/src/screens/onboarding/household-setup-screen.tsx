import { useLingui } from '@lingui/react/macro';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountActions } from '../../state/use-account-actions';
import { useServerAction } from '../../state/use-server-action';
import { useAccount, useServices } from '../../state/use-services';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { Intro } from '../../ui/intro';
import { Row } from '../../ui/layout';
import { FormScreen } from '../../ui/screen';
import { ErrorMessage } from '../../ui/status';
import { CreateHouseholdForm, JoinHouseholdForm, type Membership } from './household-forms';

export function HouseholdSetupScreen(): ReactNode {
  const { t } = useLingui();
  const { account, gate } = useServices();
  const { isUnlocked } = useStore(gate.store);
  const { session } = useAccount();
  const { signOut, deleteAccount } = useAccountActions();
  const deletion = useServerAction(deleteAccount);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { email } = session;

  async function enterHousehold({ householdId, isNewMember }: Membership): Promise<void> {
    // This screen may have been left open, for a child to find, after setup on another device.
    if (isNewMember) gate.unlockGate();
    await account.startSession({ ...session, householdId });
  }

  return (
    <FormScreen>
      <Intro
        icon={House}
        title={t`Your household`}
        message={t`Start a new one, or join the other parent's.`}
      />
      <CreateHouseholdForm enterHousehold={enterHousehold} />
      <JoinHouseholdForm enterHousehold={enterHousehold} />
      <Row wraps isCentered>
        <Button variant="plain" label={t`Sign out`} onPress={signOut} />
        {isUnlocked && (
          <Button
            variant="plain"
            label={t`Delete account`}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </Row>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t`Delete your account?`}
          message={t`The account ${email} is deleted for good.`}
          confirmLabel={t`Delete account`}
          onConfirm={() => deletion.runAction({})}
          onCancel={() => setIsConfirmingDeletion(false)}
        >
          <ErrorMessage message={deletion.errorMessage} />
        </ConfirmDialog>
      )}
    </FormScreen>
  );
}
