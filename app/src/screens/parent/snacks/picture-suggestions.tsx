import { useLingui } from '@lingui/react/macro';
import { suggestFoods } from '@snackbox/core/foods/food-lookup';
import type { Food } from '@snackbox/core/foods/foods';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { FormFieldProps } from '../../../forms/form-text-field';
import { useSetting } from '../../../state/use-services';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { FoodTile, MIN_FOOD_TILE_WIDTH } from './food-tile';

interface PictureSuggestionsProps<Values extends FieldValues> extends FormFieldProps<Values> {
  readonly onPick: (food: Food) => void;
}

/** Watches the field `name` itself, so that typing does not render the whole editor. */
export function PictureSuggestions<Values extends FieldValues>({
  control,
  name,
  onPick,
}: PictureSuggestionsProps<Values>): ReactNode {
  const { t } = useLingui();
  const { textScale } = useTheme();
  const language = useSetting('language');
  const foods = suggestFoods(useWatch({ control, name }), language);
  if (foods.length === 0) return null;
  return (
    <Stack role="group" aria-label={t`Suggested pictures`} gap="sm">
      <Text variant="caption" color="quietText">{t`Suggested pictures`}</Text>
      <Row wraps style={styles.tiles}>
        {foods.map((food) => (
          <FoodTile
            key={food.key}
            food={food}
            name={food.names[language]}
            width={MIN_FOOD_TILE_WIDTH * textScale}
            state="plain"
            onPress={onPick}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
