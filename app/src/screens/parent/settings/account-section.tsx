import { useLingui } from '@lingui/react/macro';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccountActions } from '../../../state/use-account-actions';
import { useServerAction } from '../../../state/use-server-action';
import { useAccount, useDevice, useToday } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { ConfirmDialog } from '../../../ui/dialog';
import { Stack } from '../../../ui/layout';
import { Section } from '../../../ui/page';
import { ErrorMessage } from '../../../ui/status';
import { Text } from '../../../ui/text';
import { DepartureDialog } from './departure-dialog';
import { UnsentWorkWarning } from './unsent-work-warning';

/** An export includes every photo. */
const EXPORT_TIMEOUT_MS = 120_000;

function ExportButton(): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const { sharing } = useDevice();
  const today = useToday();
  const dataExport = useServerAction(async () => {
    const data = await callApi('exportHousehold', {}, EXPORT_TIMEOUT_MS);
    await sharing.shareFile({
      fileName: `snackbox-${today}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    });
  });
  return (
    <>
      <Button label={t`Export all data`} icon={Download} onPress={dataExport.runAction} />
      <ErrorMessage message={dataExport.errorMessage} />
    </>
  );
}

export function AccountSection(): ReactNode {
  const { t } = useLingui();
  const { email } = useAccount().session;
  const { signOut, leaveHousehold, deleteAccount } = useAccountActions();
  const [openDialog, setOpenDialog] = useState<'sign-out' | 'leave' | 'delete'>();

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  return (
    <Section title={t`Account`}>
      <Text color="quietText">{t`Signed in as ${email}`}</Text>
      <Stack gap="sm">
        <ExportButton />
        <Button label={t`Sign out`} icon={LogOut} onPress={() => setOpenDialog('sign-out')} />
        <Button
          variant="danger"
          label={t`Leave household`}
          icon={DoorOpen}
          onPress={() => setOpenDialog('leave')}
        />
        <Button
          variant="danger"
          label={t`Delete account`}
          icon={Trash}
          onPress={() => setOpenDialog('delete')}
        />
      </Stack>
      {openDialog === 'sign-out' && (
        <ConfirmDialog
          title={t`Sign out?`}
          message={t`Your household is removed from this device. It is all there when you sign in again.`}
          confirmLabel={t`Sign out`}
          onConfirm={signOut}
          onCancel={closeDialog}
        >
          <UnsentWorkWarning />
        </ConfirmDialog>
      )}
      {openDialog === 'leave' && (
        <DepartureDialog
          title={t`Leave the household?`}
          message={t`You are signed out on all your devices, and the household is removed from them.`}
          confirmLabel={t`Leave household`}
          onDepart={leaveHousehold}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DepartureDialog
          title={t`Delete your account?`}
          message={t`The account ${email} is deleted for good.`}
          confirmLabel={t`Delete account`}
          onDepart={deleteAccount}
          onCancel={closeDialog}
        />
      )}
    </Section>
  );
}
