import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { createSnackFields } from '@snackbox/core/foods/food-lookup';
import { FOODS, type Food } from '@snackbox/core/foods/foods';
import { getPictureKey } from '@snackbox/core/records/snack';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { EditorScreen } from '../../../forms/editor-screen';
import { useEditor } from '../../../forms/use-editor';
import { useActiveSnacks, useSubmitCommand } from '../../../state/use-household';
import { useDevice, useSetting } from '../../../state/use-services';
import type { PageProps } from '../parent-links';
import { FoodGrid } from './food-grid';
import type { FoodTileState } from './food-tile';

const FoodSelection = v.object({ foodKeys: v.array(v.string()) });

export function CommonFoodsScreen({ onClose }: PageProps<'CommonFoods'>): ReactNode {
  const { t } = useLingui();
  const { createId } = useDevice().runtime;
  const language = useSetting('language');
  const submitCommand = useSubmitCommand();
  const snacks = useActiveSnacks();
  const addedKeys = useMemo(
    () => new Set(snacks.map((snack) => getPictureKey(snack.picture))),
    [snacks],
  );
  const editor = useEditor(FoodSelection, { foodKeys: [] });
  const foodKeys = useWatch({ control: editor.form.control, name: 'foodKeys' });

  function getTileState({ key }: Food): FoodTileState {
    if (addedKeys.has(key)) return 'already-added';
    return foodKeys.includes(key) ? 'checked' : 'unchecked';
  }

  function toggleFood({ key }: Food): void {
    const otherKeys = foodKeys.filter((foodKey) => foodKey !== key);
    editor.form.setValue('foodKeys', foodKeys.includes(key) ? otherKeys : [...otherKeys, key]);
  }

  function addFood(food: Food): Promise<boolean> {
    return submitCommand({
      type: 'addSnack',
      snackId: createId(),
      fields: createSnackFields(food, language),
    });
  }

  const checkedFoods = FOODS.filter((food) => getTileState(food) === 'checked');
  const checkedCount = checkedFoods.length;

  async function addCheckedFoods(): Promise<boolean> {
    const results = await Promise.all(checkedFoods.map(addFood));
    return !results.includes(false);
  }

  return (
    <EditorScreen
      title={
        checkedCount === 0
          ? t`Common foods`
          : t`${plural(checkedCount, { one: '# selected', other: '# selected' })}`
      }
      editor={editor}
      onSave={addCheckedFoods}
      onClose={onClose}
    >
      <FoodGrid getTileState={getTileState} onPress={toggleFood} />
    </EditorScreen>
  );
}
