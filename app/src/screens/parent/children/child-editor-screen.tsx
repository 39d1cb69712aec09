import { useLingui } from '@lingui/react/macro';
import { MAX_CHILD_NAME_LENGTH } from '@snackbox/core/limits';
import {
  AVATARS,
  CHILD_COLORS,
  ChildFields,
  DAILY_CONFIRM_LIMITS,
  DEFAULT_CHILD_OPTIONS,
  type Child,
} from '@snackbox/core/records/child';
import { useState, type ReactNode } from 'react';
import { EditorScreen } from '../../../forms/editor-screen';
import { NameField } from '../../../forms/name-field';
import { useEditor, useField } from '../../../forms/use-editor';
import { Avatar, ColorSwatch } from '../../../pictures/avatar';
import { useChildren, useSubmitCommand } from '../../../state/use-household';
import { useDevice } from '../../../state/use-services';
import { PageBody } from '../../../ui/page';
import { RadioGroup } from '../../../ui/radio-group';
import type { PageProps } from '../parent-links';
import { AVATAR_NAMES, COLOR_NAMES } from './appearance-names';
import { ChildOptions } from './child-options';

/** Starts with a color and an avatar that no sibling has, since a non-reader finds their tile by them. */
function createNewChildFields(siblings: readonly Child[]): ChildFields {
  const color = CHILD_COLORS.find((value) => siblings.every((sibling) => sibling.color !== value));
  const avatar = AVATARS.find((value) => siblings.every((sibling) => sibling.avatar !== value));
  return {
    name: '',
    color: color ?? CHILD_COLORS[0],
    avatar: avatar ?? AVATARS[0],
    ...DEFAULT_CHILD_OPTIONS,
  };
}

export function ChildEditorScreen({ recordId, onClose }: PageProps<'ChildEditor'>): ReactNode {
  const { t } = useLingui();
  const { createId } = useDevice().runtime;
  const submitCommand = useSubmitCommand();
  const children = useChildren();
  const [childId] = useState(recordId ?? createId);
  const child = children.find(({ id }) => id === recordId);
  const editor = useEditor(ChildFields, child ?? createNewChildFields(children));
  const { control } = editor.form;
  const color = useField(control, 'color');
  const avatar = useField(control, 'avatar');
  const dailyConfirmLimit = useField(control, 'dailyConfirmLimit');

  function saveChild(fields: ChildFields): Promise<boolean> {
    if (recordId === undefined) return submitCommand({ type: 'addChild', childId, fields });
    return submitCommand({ type: 'editChild', childId, fields: editor.getChangedFields(fields) });
  }

  const deletion = child && {
    name: child.name,
    message: t`Their tile goes from every device. Their past boxes stay in History.`,
    deleteRecord: (): Promise<boolean> => submitCommand({ type: 'deleteChild', childId }),
  };
  const colorOptions = CHILD_COLORS.map((value) => ({
    value,
    label: t(COLOR_NAMES[value]),
    picture: <ColorSwatch color={value} size={48} />,
  }));
  const avatarOptions = AVATARS.map((value) => ({
    value,
    label: t(AVATAR_NAMES[value]),
    picture: <Avatar child={{ avatar: value, color: color.value }} size={48} />,
  }));
  const limitOptions = DAILY_CONFIRM_LIMITS.map((value) => ({ value, label: String(value) }));

  return (
    <EditorScreen
      title={recordId ? t`Edit child` : t`Add child`}
      editor={editor}
      deletion={deletion}
      onSave={saveChild}
      onClose={onClose}
    >
      <PageBody>
        <NameField
          control={control}
          name="name"
          label={t`Name`}
          autoCapitalize="words"
          autoFocus={!recordId}
          lengthLimit={MAX_CHILD_NAME_LENGTH}
        />
        <RadioGroup label={t`Colour`} options={colorOptions} showsPicturesOnly {...color} />
        <RadioGroup label={t`Animal`} options={avatarOptions} showsPicturesOnly {...avatar} />
        <RadioGroup
          label={t`Daily limit`}
          hint={t`How often a day's box can be sent, changes included. After that, you can unlock it.`}
          options={limitOptions}
          {...dailyConfirmLimit}
        />
        <ChildOptions control={control} />
      </PageBody>
    </EditorScreen>
  );
}
