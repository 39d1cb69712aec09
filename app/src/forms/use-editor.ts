import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';
import { useServices } from '../state/use-services';

export type FormSchema<Values> = v.GenericSchema<Values> & { readonly entries: v.ObjectEntries };

interface FormDraft<Values> {
  readonly initialValues: Values;
  readonly values: Values;
}

export interface Editor<Values extends FieldValues> {
  readonly form: UseFormReturn<Values>;
  /** Returns only the edited fields, so that saving keeps another parent's edits to the others. */
  readonly getChangedFields: <Fields extends Values>(values: Fields) => Partial<Fields>;
  readonly deleteDraft: () => void;
}

/** Takes only the schema's fields from `record`, since every key press compares all values. */
function createDraft<Values extends FieldValues>(
  schema: FormSchema<Values>,
  record: Values,
): FormDraft<Values> {
  const entries = Object.entries(record).filter(([name]) => name in schema.entries);
  const values = Object.fromEntries(entries) as Values;
  return { initialValues: values, values };
}

/** The form of an editor screen. Its values survive the gate locking itself. */
export function useEditor<Values extends FieldValues>(
  schema: FormSchema<Values>,
  recordValues: Values,
): Editor<Values> {
  const { formDrafts } = useServices();
  const routeKey = useRoute().key;
  const [{ initialValues, values: restoredValues }] = useState(
    () =>
      (formDrafts.get(routeKey) as FormDraft<Values> | undefined) ??
      createDraft(schema, recordValues),
  );
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: restoredValues as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => formDrafts.set(routeKey, { initialValues, values }),
      }),
    [form, formDrafts, routeKey, initialValues],
  );

  function getChangedFields<Fields extends Values>(values: Fields): Partial<Fields> {
    const changedEntries = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    );
    return Object.fromEntries(changedEntries) as Partial<Fields>;
  }

  function deleteDraft(): void {
    formDrafts.delete(routeKey);
  }

  return { form, getChangedFields, deleteDraft };
}

interface Field<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** Returns the props that bind a control, such as a `RadioGroup`, to one field of a form. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
  control: Control<Values>,
  name: Name,
): Field<FieldPathValue<Values, Name>> {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}
