import { useLingui } from '@lingui/react/macro';
import { suggestFoods } from '@snackbox/core/foods/food-lookup';
import type { Food } from '@snackbox/core/foods/foods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSetting } from '../../../state/use-services';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { FoodTile, MIN_FOOD_TILE_WIDTH } from './food-tile';

interface PictureSuggestionsProps {
  readonly name: string;
  readonly onPick: (food: Food) => void;
}

export function PictureSuggestions({ name, onPick }: PictureSuggestionsProps): ReactNode {
  const { t } = useLingui();
  const { textScale } = useTheme();
  const language = useSetting('language');
  const foods = suggestFoods(name, language);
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
