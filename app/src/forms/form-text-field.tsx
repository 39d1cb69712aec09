import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/text-field';

export interface FormFieldProps<Values extends FieldValues> {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string>;
}

interface FormTextFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values>, TextFieldProps {
  /** Translates the message of the schema's issue, which may be a code. */
  readonly getErrorMessage: (issue: string) => string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  getErrorMessage,
  error,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const issue = fieldState.error?.message;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={issue === undefined ? error : getErrorMessage(issue)}
    />
  );
}
