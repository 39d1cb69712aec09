import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { layoutStyles, Row, Stack } from '../ui/layout';
import { PageFooter, PageHeader } from '../ui/page';
import { Screen } from '../ui/screen';
import type { Editor } from './use-editor';

type EditorStep =
  'editing' | 'confirm-discard' | 'confirm-delete' | 'saved' | 'discarded' | 'deleted';

interface Deletion {
  /** The saved name, whatever the form holds now. */
  readonly name: string;
  readonly message: string;
  /** Resolves to whether the record was deleted. */
  readonly deleteRecord: () => Promise<boolean>;
}

interface EditorScreenProps<Values extends FieldValues> {
  readonly title: string;
  readonly editor: Editor<Values>;
  /** Resolves to whether the values were saved. If not, the form stays open as it is. */
  readonly onSave: (values: Values) => Promise<boolean>;
  readonly onSavedAndClosed?: () => void;
  readonly deletion?: Deletion;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** The frame of every editor: saves once, and asks before deleting or discarding. */
export function EditorScreen<Values extends FieldValues>({
  title,
  editor,
  onSave,
  onSavedAndClosed,
  deletion,
  onClose,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useLingui();
  const { form, getChangedFields, deleteDraft } = editor;
  const [step, setStep] = useState<EditorStep>('editing');
  const isClosing = step === 'saved' || step === 'discarded' || step === 'deleted';
  const hasChanges = useWatch({
    control: form.control,
    compute: (values: Values) => Object.keys(getChangedFields(values)).length > 0,
  });

  // Covers the Back button, Android's back button and the iOS swipe alike.
  usePreventRemove(hasChanges && !isClosing, () => setStep('confirm-discard'));

  // In an effect, because `usePreventRemove` must see the new step before the screen is removed.
  const closeScreen = useEffectEvent(() => {
    deleteDraft();
    onClose();
    if (step === 'saved') onSavedAndClosed?.();
  });
  useEffect(() => {
    if (isClosing) closeScreen();
  }, [isClosing]);

  async function closeOnSuccess(operation: Promise<boolean>, finalStep: EditorStep): Promise<void> {
    setStep((await operation) ? finalStep : 'editing');
  }

  function renderDeletionDialog({ name, message, deleteRecord }: Deletion): ReactNode {
    return (
      <ConfirmDialog
        title={t`Delete ${name}?`}
        message={message}
        confirmLabel={t`Delete`}
        onConfirm={() => closeOnSuccess(deleteRecord(), 'deleted')}
        onCancel={() => setStep('editing')}
      />
    );
  }

  return (
    <Screen>
      <PageHeader title={title} onBack={onClose} />
      {children}
      <PageFooter>
        <Row>
          {deletion && (
            <Button
              variant="danger"
              label={t`Delete`}
              icon={Trash}
              isLabelHidden
              onPress={() => setStep('confirm-delete')}
            />
          )}
          <Stack style={layoutStyles.fill}>
            <Button
              variant="primary"
              label={t`Save`}
              isDisabled={isClosing}
              onPress={form.handleSubmit((values) => closeOnSuccess(onSave(values), 'saved'))}
            />
          </Stack>
        </Row>
      </PageFooter>
      {step === 'confirm-discard' && (
        <ConfirmDialog
          title={t`Discard your changes?`}
          message={t`What you entered here has not been saved.`}
          confirmLabel={t`Discard`}
          cancelLabel={t`Keep editing`}
          onConfirm={() => setStep('discarded')}
          onCancel={() => setStep('editing')}
        />
      )}
      {step === 'confirm-delete' && deletion && renderDeletionDialog(deletion)}
    </Screen>
  );
}
