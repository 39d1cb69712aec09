import { valibotResolver } from '@hookform/resolvers/valibot';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { PinField } from '../../forms/pin-field';
import { REJECTION_MESSAGES } from '../../locales/rejection-messages';
import { checkPin, Pin } from '../../state/pin';
import { useDevice } from '../../state/use-services';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { useSingleAction } from '../../ui/use-single-action';

const PinFields = v.object({ pin: Pin });

function getFailureMessage(lockoutMs: number): MessageDescriptor {
  const seconds = Math.ceil(lockoutMs / 1000);
  const minutes = Math.ceil(seconds / 60);
  if (seconds === 0) return msg`That PIN is wrong.`;
  if (seconds < 60) {
    return msg`Too many wrong tries. Wait ${plural(seconds, { one: '# second', other: '# seconds' })}.`;
  }
  return msg`Too many wrong tries. Wait ${plural(minutes, { one: '# minute', other: '# minutes' })}.`;
}

export function PinCheck({ onSuccess }: { readonly onSuccess: () => void }): ReactNode {
  const { t } = useLingui();
  const { secrets, runtime } = useDevice();
  const [failure, setFailure] = useState<MessageDescriptor>();
  const form = useForm({
    resolver: valibotResolver(PinFields),
    defaultValues: { pin: '' },
    reValidateMode: 'onSubmit',
  });

  async function submitPin({ pin }: v.InferOutput<typeof PinFields>): Promise<void> {
    setFailure(undefined);
    try {
      const { isCorrect, lockoutMs } = await checkPin(secrets, pin, runtime.getTime());
      if (isCorrect) onSuccess();
      else setFailure(getFailureMessage(lockoutMs));
    } catch {
      setFailure(REJECTION_MESSAGES['storage-failed']);
    }
    form.reset();
  }
  const submission = useSingleAction(form.handleSubmit(submitPin));

  return (
    <>
      <Intro icon={KeyRound} title={t`Parent area`} message={t`Enter the parent PIN.`} />
      <PinField
        control={form.control}
        name="pin"
        label={t`PIN`}
        autoFocus
        error={failure && t(failure)}
        onSubmitEditing={submission.runAction}
      />
      <Button
        variant="primary"
        label={t`Open`}
        isBusy={submission.isRunning}
        onPress={submission.runAction}
      />
    </>
  );
}
