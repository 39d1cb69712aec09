import { useLingui } from '@lingui/react/macro';
import { createSnackFields } from '@snackbox/core/foods/food-lookup';
import type { Food } from '@snackbox/core/foods/foods';
import { MAX_NOTE_LENGTH, MAX_SNACK_NAME_LENGTH } from '@snackbox/core/limits';
import { ALL_CHILDREN } from '@snackbox/core/records/child-selection';
import { CATEGORIES, Picture, SnackFields } from '@snackbox/core/records/snack';
import { isUnchecked, listAllergens } from '@snackbox/core/rules/allergies';
import { getSearchKey } from '@snackbox/core/rules/search';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { ChildSelectionField } from '../../../forms/child-selection-field';
import { EditorScreen } from '../../../forms/editor-screen';
import { NameField } from '../../../forms/name-field';
import { useEditor, useField } from '../../../forms/use-editor';
import { CATEGORY_NAMES } from '../../../locales/category-names';
import { CategoryBadge } from '../../../pictures/category-badge';
import { useChildren, useRecords, useSubmitCommand } from '../../../state/use-household';
import { useDevice, useSetting, useToday } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { PageBody } from '../../../ui/page';
import { RadioGroup } from '../../../ui/radio-group';
import { useParentLinks, type PageProps } from '../parent-links';
import { DuplicatePictureWarning } from './duplicate-picture-warning';
import { PictureField } from './picture-field';
import { PictureSuggestions } from './picture-suggestions';

const SnackForm = v.object({
  ...v.omit(SnackFields, ['available']).entries,
  picture: v.pipe(
    v.nullable(Picture),
    v.check((picture) => picture !== null),
  ),
});
type SnackForm = v.InferOutput<typeof SnackForm>;

const NEW_SNACK: SnackForm = {
  name: '',
  picture: null,
  category: 'other',
  offeredTo: ALL_CHILDREN,
  note: '',
};

export function SnackEditorScreen({ recordId, onClose }: PageProps<'SnackEditor'>): ReactNode {
  const { t } = useLingui();
  const { createId } = useDevice().runtime;
  const language = useSetting('language');
  const { openPage } = useParentLinks();
  const allergens = listAllergens(useChildren());
  const today = useToday();
  const submitCommand = useSubmitCommand();
  const [snackId] = useState(recordId ?? createId);
  const snacks = useRecords('snacks');
  const snack = recordId === undefined ? undefined : snacks.get(recordId);
  const editor = useEditor(SnackForm, snack ?? NEW_SNACK);
  const { control, getValues, setValue } = editor.form;
  const { field: picture, fieldState: pictureState } = useController({ control, name: 'picture' });
  const category = useField(control, 'category');
  const offeredTo = useField(control, 'offeredTo');
  const [prefilled, setPrefilled] = useState(NEW_SNACK);

  function setName(newName: string): void {
    setValue('name', newName, { shouldValidate: true });
  }

  /** Keeps a name or category that the parent set, but not one from the previous picture. */
  function pickFood(food: Food): void {
    const fields = createSnackFields(food, language);
    const name = getValues('name');
    picture.onChange(fields.picture);
    if (category.value === prefilled.category) category.onChange(fields.category);
    if (name.trim() === '' || name === prefilled.name) setName(fields.name);
    setPrefilled(fields);
  }

  /** Also completes a half-typed name, such as "Ban". */
  function pickSuggestion(food: Food): void {
    const foodName = food.names[language];
    const typedName = getValues('name');
    pickFood(food);
    if (getSearchKey(foodName).startsWith(getSearchKey(typedName))) setName(foodName);
  }

  async function saveSnack(values: SnackForm): Promise<boolean> {
    if (!values.picture) return false;
    const fields = { ...values, picture: values.picture };
    if (recordId === undefined) {
      return submitCommand({ type: 'addSnack', snackId, fields: { ...fields, available: true } });
    }
    return submitCommand({
      type: 'editSnack',
      snackId,
      fields: editor.getChangedFields(fields),
      today,
    });
  }

  function askAboutAllergens(): void {
    const savedSnack = snacks.get(snackId);
    if (savedSnack && isUnchecked(savedSnack, allergens)) openPage('AllergenCheck', { snackId });
  }

  const deletion = snack && {
    name: snack.name,
    message: t`It stays in past boxes. If it has only run out, switch it off in the list instead.`,
    deleteRecord: (): Promise<boolean> => submitCommand({ type: 'deleteSnack', snackId }),
  };
  const categoryOptions = CATEGORIES.map((value) => ({
    value,
    label: t(CATEGORY_NAMES[value]),
    picture: <CategoryBadge category={value} size={22} />,
  }));

  return (
    <EditorScreen
      title={recordId ? t`Edit snack` : t`Add snack`}
      editor={editor}
      deletion={deletion}
      onSave={saveSnack}
      onSavedAndClosed={askAboutAllergens}
      onClose={onClose}
    >
      <PageBody>
        <NameField
          control={control}
          name="name"
          label={t`Name`}
          lengthLimit={MAX_SNACK_NAME_LENGTH}
        />
        {!picture.value && (
          <PictureSuggestions control={control} name="name" onPick={pickSuggestion} />
        )}
        <PictureField
          picture={picture.value}
          isMissing={pictureState.invalid}
          onPickFood={pickFood}
          onPickPhoto={(hash) => picture.onChange({ kind: 'photo', hash })}
        />
        {picture.value && <DuplicatePictureWarning snackId={snackId} picture={picture.value} />}
        <RadioGroup label={t`Category`} options={categoryOptions} {...category} />
        <NameField
          control={control}
          name="note"
          label={t`Note for packing`}
          hint={t`Optional: “peeled” or “blue packet only”, for example.`}
          lengthLimit={MAX_NOTE_LENGTH}
        />
        <ChildSelectionField label={t`Offered to`} {...offeredTo} />
        {snack && allergens.length > 0 && (
          <Button
            label={t`Check for allergens`}
            icon={WheatOff}
            onPress={() => openPage('AllergenCheck', { snackId })}
          />
        )}
      </PageBody>
    </EditorScreen>
  );
}
