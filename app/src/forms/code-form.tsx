import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLingui } from '@lingui/react/macro';
import { OneTimeCode } from '@snackbox/core/api/credentials';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import type { ApiErrorMessages } from '../locales/api-error-messages';
import { useServerAction } from '../state/use-server-action';
import { useShowToast } from '../state/use-services';
import { Button } from '../ui/button';
import { Intro } from '../ui/intro';
import { ErrorMessage } from '../ui/status';
import { useCooldown } from '../ui/timing';
import { useSingleAction } from '../ui/use-single-action';
import { FormTextField } from './form-text-field';

const CodeFields = v.object({ code: OneTimeCode });

interface CodeFormProps {
  readonly email: string;
  readonly submitLabel: string;
  readonly errorMessages?: ApiErrorMessages;
  readonly verifyCode: (code: string) => Promise<unknown>;
  readonly requestNewCode: () => Promise<unknown>;
}

/** Takes a one-time code that has been mailed to `email`. */
export function CodeForm({
  email,
  submitLabel,
  errorMessages,
  verifyCode,
  requestNewCode,
}: CodeFormProps): ReactNode {
  const { t } = useLingui();
  const showToast = useShowToast();
  const form = useForm({ resolver: valibotResolver(CodeFields), defaultValues: { code: '' } });
  const verification = useServerAction(verifyCode, { isIdempotent: false, errorMessages });
  const newCodeRequest = useServerAction(requestNewCode, { isIdempotent: false, errorMessages });
  const submission = useSingleAction(form.handleSubmit(({ code }) => verification.runAction(code)));
  const { isCoolingDown, startCooldown } = useCooldown();

  async function sendNewCode(): Promise<void> {
    startCooldown();
    if (await newCodeRequest.runAction()) showToast('success', t`A new code is on its way.`);
  }

  return (
    <>
      <Intro
        icon={MailCheck}
        title={t`Check your email`}
        message={t`Enter the six-digit code sent to ${email}. It works for ten minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t`Code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={verification.errorMessage}
        getErrorMessage={() => t`The code has six digits.`}
        onSubmitEditing={submission.runAction}
      />
      <Button
        variant="primary"
        label={submitLabel}
        isBusy={submission.isRunning}
        onPress={submission.runAction}
      />
      <Button
        variant="plain"
        label={t`Send a new code`}
        isDisabled={isCoolingDown}
        onPress={sendNewCode}
      />
      <ErrorMessage message={newCodeRequest.errorMessage} />
    </>
  );
}
