import { useLingui } from '@lingui/react/macro';
import type { SignedInDevice } from '@snackbox/core/api/endpoints';
import type { Member } from '@snackbox/core/records/member';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getApiErrorMessage } from '../../../locales/api-error-messages';
import { useDateFormats } from '../../../state/use-date-formats';
import { useRecords } from '../../../state/use-household';
import { useServerAction } from '../../../state/use-server-action';
import { useAccount } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { ConfirmDialog } from '../../../ui/dialog';
import { Row } from '../../../ui/layout';
import { PageBody, PageHeader, Section } from '../../../ui/page';
import { Screen } from '../../../ui/screen';
import { Spinner } from '../../../ui/spinner';
import { ErrorMessage } from '../../../ui/status';
import { Text } from '../../../ui/text';
import type { PageProps } from '../parent-links';

const DEVICES_QUERY_KEY = ['devices'];

interface RevokeButtonProps {
  readonly label: string;
  readonly question: string;
  readonly consequence: string;
  readonly revokeAccess: () => Promise<unknown>;
}

function RevokeButton({
  label,
  question,
  consequence,
  revokeAccess,
}: RevokeButtonProps): ReactNode {
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useServerAction(async () => {
    await revokeAccess();
    await queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
    setIsConfirming(false);
  });
  return (
    <>
      <Button label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={question}
          message={consequence}
          confirmLabel={label}
          onConfirm={revocation.runAction}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorMessage message={revocation.errorMessage} />
        </ConfirmDialog>
      )}
    </>
  );
}

function DeviceRow({ device }: { readonly device: SignedInDevice }): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const lastContact = useDateFormats().formatDateTime(device.lastSeenAt);
  const deviceName = device.deviceName ?? t`Unknown device`;
  return (
    <Row role="group" aria-label={deviceName} wraps>
      <View style={styles.deviceName}>
        <Text>{deviceName}</Text>
        <Text variant="caption" color="quietText">
          {device.isCurrent ? t`This device` : t`Last contact: ${lastContact}`}
        </Text>
      </View>
      {!device.isCurrent && (
        <RevokeButton
          label={t`Sign out`}
          question={t`Sign out ${deviceName}?`}
          consequence={t`It loses access at once, and clears itself at its next contact. Anything that it has not sent is lost.`}
          revokeAccess={() => callApi('revokeSession', { params: { id: device.sessionId } })}
        />
      )}
    </Row>
  );
}

interface MemberSectionProps {
  readonly member: Member;
  readonly devices: readonly SignedInDevice[];
}

function MemberSection({
  member: { id, email, joinedAt },
  devices,
}: MemberSectionProps): ReactNode {
  const { t } = useLingui();
  const { callApi, session } = useAccount();
  const joinDate = useDateFormats().formatDateTime(joinedAt);
  return (
    <Section title={email}>
      <Text variant="caption" color="quietText">{t`Member since ${joinDate}`}</Text>
      {devices
        .filter(({ userId }) => userId === id)
        .map((device) => (
          <DeviceRow key={device.sessionId} device={device} />
        ))}
      {id !== session.userId && (
        <RevokeButton
          label={t`Remove member`}
          question={t`Remove ${email}?`}
          consequence={t`They lose access at once, on all their devices. If they get texts, delete their number under Recipients too.`}
          revokeAccess={() => callApi('removeMember', { params: { id } })}
        />
      )}
    </Section>
  );
}

export function MembersScreen({ onClose }: PageProps<'Members'>): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const members = [...useRecords('members').values()].sort(
    (first, second) => first.joinedAt - second.joinedAt,
  );
  const { data, error, isPending } = useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: () => callApi('listDevices', {}),
  });
  return (
    <Screen>
      <PageHeader title={t`Members and devices`} onBack={onClose} />
      <PageBody>
        {error && <ErrorMessage message={t(getApiErrorMessage(error))} />}
        {members.map((member) => (
          <MemberSection key={member.id} member={member} devices={data?.devices ?? []} />
        ))}
        {isPending && <Spinner />}
      </PageBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ deviceName: { flexGrow: 1, maxWidth: '100%' } });
