import { useLingui } from '@lingui/react/macro';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { DeviceLock } from '../../device/device';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { useSingleAction } from '../../ui/use-single-action';

interface DeviceCheckProps {
  readonly lock: DeviceLock;
  readonly onSuccess: () => void;
  readonly onCancel: () => void;
}

export function DeviceCheck({ lock, onSuccess, onCancel }: DeviceCheckProps): ReactNode {
  const { t } = useLingui();
  const [failure, setFailure] = useState<'no-passcode' | 'failed'>();

  const { runAction: authenticateOwner, isRunning } = useSingleAction(async () => {
    const result = await lock.authenticateOwner({
      message: t`Open the parent area`,
      cancelLabel: t`Cancel`,
      passcodeLabel: t`Use passcode`,
    });
    if (result === 'success') onSuccess();
    else if (result === 'cancelled') onCancel();
    else setFailure(result);
  });
  const startCheck = useEffectEvent(authenticateOwner);
  useEffect(() => startCheck(), []);

  if (!failure) {
    return <Intro icon={ScanFace} title={t`Parent area`} message={t`Confirm that it's you.`} />;
  }
  const message =
    failure === 'no-passcode'
      ? t`Set a device passcode to protect the parent area`
      : t`This device couldn't confirm that it's you.`;
  return (
    <>
      <Intro icon={ShieldAlert} title={t`Parent area`} message={message} />
      <Button
        variant="primary"
        label={t`Try again`}
        isBusy={isRunning}
        onPress={authenticateOwner}
      />
    </>
  );
}
