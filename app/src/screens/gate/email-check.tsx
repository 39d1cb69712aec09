import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { CodeForm } from '../../forms/code-form';
import { useServerAction } from '../../state/use-server-action';
import { useAccount, useSetting } from '../../state/use-services';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { ErrorMessage } from '../../ui/status';

export function EmailCheck({ onSuccess }: { readonly onSuccess: () => void }): ReactNode {
  const { t } = useLingui();
  const { session, callApi } = useAccount();
  const language = useSetting('language');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { email } = session;

  async function requestCode(): Promise<void> {
    await callApi('requestGateCode', { body: { language } });
    setIsCodeSent(true);
  }

  async function verifyCode(code: string): Promise<void> {
    await callApi('verifyGateCode', { body: { code } });
    onSuccess();
  }

  const codeRequest = useServerAction(requestCode, { isIdempotent: false });
  if (isCodeSent) {
    return (
      <CodeForm
        email={email}
        submitLabel={t`Open`}
        verifyCode={verifyCode}
        requestNewCode={requestCode}
      />
    );
  }
  return (
    <>
      <Intro
        icon={Mail}
        title={t`Parent area`}
        message={t`A code sent to ${email} opens it too.`}
      />
      <ErrorMessage message={codeRequest.errorMessage} />
      <Button variant="primary" label={t`Send code`} onPress={codeRequest.runAction} />
    </>
  );
}
