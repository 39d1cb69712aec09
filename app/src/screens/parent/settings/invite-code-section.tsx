import { useLingui } from '@lingui/react/macro';
import type { EndpointResponse } from '@snackbox/core/api/endpoints';
import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormats } from '../../../state/use-date-formats';
import { useRecords, useSyncState } from '../../../state/use-household';
import { useAccount } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { Row, Stack } from '../../../ui/layout';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { useSharing } from '../use-sharing';

const REFRESH_INTERVAL_MS = 60_000;

function LiveInvite({ inviteCode, expiresAt }: EndpointResponse<'getInvite'>): ReactNode {
  const { t } = useLingui();
  const { copyText, shareText } = useSharing();
  const { serverUrl } = useAccount().session;
  const expiry = useDateFormats().formatDateTime(expiresAt);
  const invitation = t`Join our household in Snackbox (${serverUrl}) with the invite code ${inviteCode}.`;
  return (
    <>
      <Text variant="display" selectable style={styles.code}>
        {inviteCode}
      </Text>
      <Text
        variant="caption"
        color="quietText"
      >{t`Gives another parent full rights. Works once, until ${expiry}.`}</Text>
      <Row wraps>
        <Button label={t`Copy`} icon={Copy} onPress={() => copyText(inviteCode)} />
        <Button label={t`Share`} icon={Share} onPress={() => shareText(invitation)} />
      </Row>
    </>
  );
}

export function InviteCodeSection(): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const isOnline = useSyncState(({ connection }) => connection === 'online');
  const memberIds = [...useRecords('members').keys()];
  const { data: invite, isError } = useQuery({
    // The server replaces the code whenever a member joins or leaves.
    queryKey: ['invite', memberIds],
    queryFn: () => callApi('getInvite', {}),
    enabled: isOnline,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  function renderInvite(): ReactNode {
    if (!isOnline || isError) {
      return (
        <Text
          variant="caption"
          color="quietText"
        >{t`The invite code appears when this device is online.`}</Text>
      );
    }
    return invite ? <LiveInvite {...invite} /> : <Spinner />;
  }

  return (
    <Stack role="group" aria-label={t`Invite code`} gap="sm">
      <Text variant="label">{t`Invite code`}</Text>
      {renderInvite()}
    </Stack>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 6 } });
