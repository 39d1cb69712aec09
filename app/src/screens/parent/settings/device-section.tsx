import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { ChildSelectionField } from '../../../forms/child-selection-field';
import {
  useHasPin,
  useServices,
  useSetting,
  useShowRejection,
  useUpdateSettings,
} from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { Row, Stack } from '../../../ui/layout';
import { Section } from '../../../ui/page';
import { Banner } from '../../../ui/status';
import { Text } from '../../../ui/text';
import { useParentLinks } from '../parent-links';

function PinControls(): ReactNode {
  const { t } = useLingui();
  const { device, gate } = useServices();
  const { openPage } = useParentLinks();
  const showRejection = useShowRejection();
  const hasPin = useHasPin();

  function removePin(): Promise<void> {
    return gate.storePin(null).catch(() => showRejection('storage-failed'));
  }

  return (
    <Stack gap="sm">
      <Text variant="label">{t`Parent PIN`}</Text>
      <Text variant="caption" color="quietText">
        {hasPin
          ? t`A PIN opens the parent area on this device.`
          : t`Your face, your fingerprint or the device's passcode opens the parent area.`}
      </Text>
      <Row wraps>
        <Button
          label={hasPin ? t`Change PIN` : t`Use a PIN instead`}
          icon={KeyRound}
          onPress={() => openPage('PinEditor', {})}
        />
        {hasPin && device.lock && <Button label={t`Remove PIN`} onPress={removePin} />}
      </Row>
    </Stack>
  );
}

export function DeviceSection(): ReactNode {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  const selection = useSetting('visibleChildren');
  const hasPin = useHasPin();
  return (
    <Section title={t`This device`}>
      <ChildSelectionField
        label={t`Visible children`}
        value={selection}
        onChange={(visibleChildren) => updateSettings({ visibleChildren })}
      />
      {selection.kind === 'only' && !hasPin && (
        <Banner
          tone="warning"
          icon={KeyRound}
          text={t`Is this a child's device? Children often know the passcode, so a parent PIN is safer.`}
        />
      )}
      <PinControls />
    </Section>
  );
}
