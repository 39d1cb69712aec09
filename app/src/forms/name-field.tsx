import { useLingui } from '@lingui/react/macro';
import type { NameIssue } from '@snackbox/core/records/name';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '../ui/text-field';
import { FormTextField, type FormFieldProps } from './form-text-field';

interface NameFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, TextFieldProps {
  /** Named in the error. Longer input is not cut off, which would lose text silently. */
  readonly lengthLimit: number;
}

/** A field for a name or a note, whose schema reports a `NameIssue`. */
export function NameField<Values extends FieldValues>({
  lengthLimit,
  ...props
}: NameFieldProps<Values>): ReactNode {
  const { t } = useLingui();

  function getErrorMessage(issue: string): string {
    const isTooLong = issue === ('name-too-long' satisfies NameIssue);
    return isTooLong ? t`Use up to ${lengthLimit} characters.` : t`Enter a name.`;
  }

  return (
    <FormTextField
      autoComplete="off"
      enterKeyHint="done"
      {...props}
      getErrorMessage={getErrorMessage}
    />
  );
}
