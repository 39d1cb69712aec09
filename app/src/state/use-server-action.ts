import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { getApiErrorMessage, type ApiErrorMessages } from '../locales/api-error-messages';

interface ServerActionOptions {
  /** False for a request that must not be retried, such as one that sends a mail. */
  readonly isIdempotent?: boolean;
  readonly errorMessages?: ApiErrorMessages;
}

interface ServerAction<Input> {
  /** Resolves to whether the action succeeded. Never rejects. */
  readonly runAction: (input: Input) => Promise<boolean>;
  /** The translated reason why the latest run failed. */
  readonly errorMessage: string | undefined;
}

/** Wraps a server call that is not a command, and so needs a connection. */
export function useServerAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  { isIdempotent = true, errorMessages }: ServerActionOptions = {},
): ServerAction<Input> {
  const { t } = useLingui();
  const { mutateAsync, error } = useMutation({
    mutationFn: action,
    ...(!isIdempotent && { retry: false }),
  });

  async function runAction(input: Input): Promise<boolean> {
    try {
      await mutateAsync(input);
      return true;
    } catch {
      return false;
    }
  }

  return {
    runAction,
    errorMessage: error ? t(getApiErrorMessage(error, errorMessages)) : undefined,
  };
}
