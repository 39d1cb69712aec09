import { valibotResolver } from '@hookform/resolvers/valibot';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { createApiClient, type CallApi } from '@snackbox/core/api/client';
import { EmailAddress } from '@snackbox/core/api/credentials';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { CodeForm } from '../../forms/code-form';
import { FormTextField } from '../../forms/form-text-field';
import type { ApiErrorMessages } from '../../locales/api-error-messages';
import { useServerAction } from '../../state/use-server-action';
import { useDevice, useServices, useSetting } from '../../state/use-services';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { FormScreen } from '../../ui/screen';
import { Banner, ErrorMessage } from '../../ui/status';
import { useAndroidBack } from '../../ui/use-android-back';
import { useSingleAction } from '../../ui/use-single-action';
import { ServerUrl } from './server-url';

const SignInFields = v.object({ email: EmailAddress, serverUrl: ServerUrl });
type SignInFields = v.InferOutput<typeof SignInFields>;

const CANNOT_SIGN_IN = msg`Can't sign in right now`;
const ERROR_MESSAGES: ApiErrorMessages = {
  unreachable: CANNOT_SIGN_IN,
  'server-error': CANNOT_SIGN_IN,
};

interface EmailFormProps {
  readonly defaultValues: SignInFields;
  readonly requestCode: (fields: SignInFields) => Promise<void>;
}

function EmailForm({ defaultValues, requestCode }: EmailFormProps): ReactNode {
  const { t } = useLingui();
  const { server } = useDevice();
  const [showsServer, setShowsServer] = useState(defaultValues.serverUrl === '');
  const form = useForm({ resolver: valibotResolver(SignInFields), defaultValues });
  const codeRequest = useServerAction(requestCode, {
    isIdempotent: false,
    errorMessages: ERROR_MESSAGES,
  });
  const submission = useSingleAction(form.handleSubmit(codeRequest.runAction));
  const inputProps = {
    control: form.control,
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: submission.runAction,
  } as const;

  return (
    <>
      <Intro
        icon={Mail}
        title={t`Sign in`}
        message={t`We'll email you a code. There is no password, and a new address gets a new account.`}
      />
      <FormTextField
        {...inputProps}
        name="email"
        label={t`Email`}
        inputMode="email"
        autoComplete="email"
        getErrorMessage={() => t`Enter an email address, such as name@example.com.`}
      />
      {showsServer && (
        <FormTextField
          {...inputProps}
          name="serverUrl"
          label={t`Server address`}
          inputMode="url"
          getErrorMessage={() => t`Enter a web address, such as snackbox.example.com.`}
        />
      )}
      <ErrorMessage message={codeRequest.errorMessage} />
      <Button
        variant="primary"
        label={t`Send code`}
        isBusy={submission.isRunning}
        onPress={submission.runAction}
      />
      {server.isEditable && !showsServer && (
        <Button
          variant="plain"
          label={t`Use another server`}
          onPress={() => setShowsServer(true)}
        />
      )}
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const { device, account, gate } = useServices();
  const language = useSetting('language');
  const { expiredSession } = useStore(account.store);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [fields, setFields] = useState<SignInFields>({
    email: expiredSession?.email ?? '',
    serverUrl: expiredSession?.serverUrl ?? device.server.defaultUrl,
  });

  useAndroidBack(isCodeSent, () => setIsCodeSent(false));

  function createPublicClient(serverUrl: string): CallApi {
    return createApiClient({
      serverUrl,
      fetch: device.fetch,
      startTimer: device.runtime.startTimer,
    });
  }

  async function requestCode({ email, serverUrl }: SignInFields): Promise<void> {
    const callApi = createPublicClient(serverUrl);
    await callApi('requestSignInCode', { body: { email, language } });
    setFields({ email, serverUrl });
    setIsCodeSent(true);
  }

  async function verifyCode(code: string): Promise<void> {
    const { email, serverUrl } = fields;
    const callApi = createPublicClient(serverUrl);
    const session = await callApi('verifySignInCode', {
      body: { email, code, deviceName: device.name },
    });
    // Household setup offers to delete the account, which needs a parent to be present.
    if (session.householdId === null) gate.unlockGate();
    await account.startSession({ ...session, serverUrl });
  }

  if (isCodeSent) {
    return (
      <FormScreen>
        <CodeForm
          email={fields.email}
          submitLabel={t`Sign in`}
          errorMessages={ERROR_MESSAGES}
          verifyCode={verifyCode}
          requestNewCode={() => requestCode(fields)}
        />
        <Button
          variant="plain"
          label={t`Use another address`}
          onPress={() => setIsCodeSent(false)}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen>
      {expiredSession && (
        <Banner
          tone="warning"
          icon={Info}
          text={t`Please sign in again. Anything not yet sent is safe on this device.`}
        />
      )}
      <EmailForm defaultValues={fields} requestCode={requestCode} />
    </FormScreen>
  );
}
