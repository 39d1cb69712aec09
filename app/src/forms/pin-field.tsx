import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../state/pin';
import type { TextFieldProps } from '../ui/text-field';
import { FormTextField, type FormFieldProps } from './form-text-field';

export const PIN_MISMATCH_ISSUE = 'pin-mismatch';

export function PinField<Values extends FieldValues>(
  props: FormFieldProps<Values> & TextFieldProps,
): ReactNode {
  const { t } = useLingui();

  function getErrorMessage(issue: string): string {
    return issue === PIN_MISMATCH_ISSUE
      ? t`The two PINs are not the same.`
      : t`A PIN has ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`;
  }

  return (
    <FormTextField
      {...props}
      secureTextEntry
      inputMode="numeric"
      // Keeps password managers from saving the PIN and filling it in for a child.
      autoComplete="one-time-code"
      getErrorMessage={getErrorMessage}
    />
  );
}
