import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { encodePin, Pin } from '../state/pin';
import { useServices, useShowRejection } from '../state/use-services';
import { Button } from '../ui/button';
import { Intro } from '../ui/intro';
import { useSingleAction } from '../ui/use-single-action';
import { PIN_MISMATCH_ISSUE, PinField } from './pin-field';

const NewPinFields = v.pipe(
  v.object({ pin: Pin, repeatedPin: Pin }),
  v.forward(
    v.check(({ pin, repeatedPin }) => pin === repeatedPin, PIN_MISMATCH_ISSUE),
    ['repeatedPin'],
  ),
);

export function NewPinForm({ onSaved }: { readonly onSaved?: () => void }): ReactNode {
  const { t } = useLingui();
  const { device, gate } = useServices();
  const showRejection = useShowRejection();
  const form = useForm({
    resolver: valibotResolver(NewPinFields),
    defaultValues: { pin: '', repeatedPin: '' },
  });

  async function savePin({ pin }: { pin: string }): Promise<void> {
    try {
      await gate.storePin(await encodePin(pin, device.runtime.createId()));
      onSaved?.();
    } catch {
      showRejection('storage-failed');
    }
  }
  const submission = useSingleAction(form.handleSubmit(savePin));

  return (
    <>
      <Intro
        icon={KeyRound}
        title={t`Choose a parent PIN`}
        message={t`It opens the parent area on this device. Pick one that your children don't know.`}
      />
      <PinField
        control={form.control}
        name="pin"
        label={t`PIN`}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('repeatedPin')}
      />
      <PinField
        control={form.control}
        name="repeatedPin"
        label={t`Repeat PIN`}
        onSubmitEditing={submission.runAction}
      />
      <Button
        variant="primary"
        label={t`Save`}
        isBusy={submission.isRunning}
        onPress={submission.runAction}
      />
    </>
  );
}
