import { useLingui } from '@lingui/react/macro';
import { MAX_RECIPIENT_LABEL_LENGTH } from '@snackbox/core/limits';
import { RecipientFields, type Recipient } from '@snackbox/core/records/recipient';
import {
  parseTextableNumber,
  type PhoneNumberError,
  type TextableNumber,
} from '@snackbox/core/rules/phone-number';
import { createFailure, type Result } from '@snackbox/core/result';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { EditorScreen } from '../../../forms/editor-screen';
import { FormTextField } from '../../../forms/form-text-field';
import { NameField } from '../../../forms/name-field';
import { useEditor, useField, type FormSchema } from '../../../forms/use-editor';
import { REJECTION_MESSAGES } from '../../../locales/rejection-messages';
import { useRecipients, useSubmitCommand } from '../../../state/use-household';
import { useDevice, useSetting } from '../../../state/use-services';
import { PageBody } from '../../../ui/page';
import { SwitchField } from '../../../ui/toggles';
import type { PageProps } from '../parent-links';
import { getCountryName } from './country-names';

type PhoneIssue = PhoneNumberError | 'phone-duplicate';

const NEW_RECIPIENT: RecipientFields = { label: '', phone: '', enabled: true };

function checkPhone(
  input: string,
  region: string | undefined,
  others: readonly Recipient[],
): Result<TextableNumber, PhoneIssue> {
  const number = parseTextableNumber(input, region);
  const isDuplicate = number.ok && others.some(({ phone }) => phone === number.value.e164);
  return isDuplicate ? createFailure('phone-duplicate') : number;
}

/** Accepts `phone` as people type it, and outputs it in E.164. Its issue is a `PhoneIssue`. */
function createFormSchema(
  region: string | undefined,
  others: readonly Recipient[],
): FormSchema<RecipientFields> {
  const phone = v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue }) => {
      const number = checkPhone(dataset.value, region, others);
      if (number.ok) return number.value.e164;
      addIssue({ message: number.code });
      return dataset.value;
    }),
  );
  return v.object({ ...RecipientFields.entries, phone });
}

export function RecipientEditorScreen({
  recordId,
  onClose,
}: PageProps<'RecipientEditor'>): ReactNode {
  const { t } = useLingui();
  const { region, runtime } = useDevice();
  const language = useSetting('language');
  const submitCommand = useSubmitCommand();
  const recipients = useRecipients();
  const [recipientId] = useState(recordId ?? runtime.createId);
  const recipient = recipients.find(({ id }) => id === recordId);
  const others = recipients.filter(({ id }) => id !== recipientId);
  const editor = useEditor(createFormSchema(region, others), recipient ?? NEW_RECIPIENT);
  const { control } = editor.form;
  const enabled = useField(control, 'enabled');
  const number = parseTextableNumber(useField(control, 'phone').value, region);

  function saveRecipient(fields: RecipientFields): Promise<boolean> {
    if (recordId === undefined) return submitCommand({ type: 'addRecipient', recipientId, fields });
    return submitCommand({
      type: 'editRecipient',
      recipientId,
      fields: editor.getChangedFields(fields),
    });
  }

  const deletion = recipient && {
    name: recipient.label,
    message: t`This number gets no more texts.`,
    deleteRecord: (): Promise<boolean> => submitCommand({ type: 'deleteRecipient', recipientId }),
  };
  const phoneHint = number.ok
    ? `${getCountryName(number.value.region, language)} · ${number.value.formatted}`
    : t`A mobile number. For another country, start with + and its code.`;

  return (
    <EditorScreen
      title={recordId ? t`Edit recipient` : t`Add recipient`}
      editor={editor}
      deletion={deletion}
      onSave={saveRecipient}
      onClose={onClose}
    >
      <PageBody>
        <NameField
          control={control}
          name="label"
          label={t`Label`}
          hint={t`Mum, Dad or Grandma, for example.`}
          autoCapitalize="words"
          autoFocus={!recordId}
          lengthLimit={MAX_RECIPIENT_LABEL_LENGTH}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t`Phone number`}
          hint={phoneHint}
          inputMode="tel"
          autoComplete="tel"
          getErrorMessage={(issue) => t(REJECTION_MESSAGES[issue as PhoneIssue])}
        />
        <SwitchField
          label={t`Send texts`}
          description={t`Switch this off to pause texts to this number.`}
          {...enabled}
        />
      </PageBody>
    </EditorScreen>
  );
}
