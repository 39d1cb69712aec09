import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useHasPin, useServices } from '../../state/use-services';
import { Button } from '../../ui/button';
import { RoundButton } from '../../ui/round-button';
import { FormScreen } from '../../ui/screen';
import { DeviceCheck } from './device-check';
import { EmailCheck } from './email-check';
import { PinCheck } from './pin-check';

export function GateScreen({ onCancel }: { readonly onCancel: () => void }): ReactNode {
  const { t } = useLingui();
  const { device, gate } = useServices();
  const hasPin = useHasPin();
  const [usesEmail, setUsesEmail] = useState(false);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return (): void => {
      isMountedRef.current = false;
    };
  }, []);

  function unlockGate(): void {
    // A slow check can succeed after the parent has gone back and handed the device to a child.
    if (isMountedRef.current) gate.unlockGate();
  }

  function renderCheck(): ReactNode {
    if (usesEmail) return <EmailCheck onSuccess={unlockGate} />;
    // A PIN replaces the device's check, because children often know a tablet's passcode.
    if (hasPin || !device.lock) return <PinCheck onSuccess={unlockGate} />;
    return <DeviceCheck lock={device.lock} onSuccess={unlockGate} onCancel={onCancel} />;
  }

  return (
    <FormScreen corner={<RoundButton label={t`Back`} icon={ArrowLeft} onPress={onCancel} />}>
      {renderCheck()}
      {!usesEmail && (
        <Button
          variant="plain"
          label={hasPin ? t`Forgot your PIN?` : t`Use an email code instead`}
          onPress={() => setUsesEmail(true)}
        />
      )}
    </FormScreen>
  );
}
