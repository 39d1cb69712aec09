import { useLingui } from '@lingui/react/macro';
import { searchFoods } from '@snackbox/core/foods/food-lookup';
import type { Food } from '@snackbox/core/foods/foods';
import { CATEGORIES, type Category } from '@snackbox/core/records/snack';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { CATEGORY_NAMES } from '../../../locales/category-names';
import { CategoryBadge } from '../../../pictures/category-badge';
import { useSetting } from '../../../state/use-services';
import { getGridLayout, GRID_GAP, splitIntoRows } from '../../../ui/grid';
import { Intro } from '../../../ui/intro';
import { layoutStyles, Row, Stack } from '../../../ui/layout';
import { useScreenSize } from '../../../ui/screen';
import { Heading } from '../../../ui/text';
import { SearchField } from '../../../ui/text-field';
import { READABLE_WIDTH, SPACING, useTheme } from '../../../ui/theme';
import { FoodTile, MIN_FOOD_TILE_WIDTH, type FoodTileState } from './food-tile';

interface FoodRow {
  readonly id: string;
  /** Set on the first row of each category. */
  readonly heading: Category | undefined;
  readonly foods: readonly Food[];
}

function createRows(foods: readonly Food[], columnCount: number): FoodRow[] {
  return CATEGORIES.flatMap((category) => {
    const categoryFoods = foods.filter((food) => food.category === category);
    return splitIntoRows(categoryFoods, columnCount).map((rowFoods, rowIndex) => ({
      id: `${category}-${rowIndex}`,
      heading: rowIndex === 0 ? category : undefined,
      foods: rowFoods,
    }));
  });
}

interface FoodGridProps {
  readonly getTileState: (food: Food) => FoodTileState;
  readonly onPress: (food: Food) => void;
}

/** The built-in foods by category, with a search field. */
export function FoodGrid({ getTileState, onPress }: FoodGridProps): ReactNode {
  const { t } = useLingui();
  const { textScale } = useTheme();
  const language = useSetting('language');
  const [query, setQuery] = useState('');
  const pressFood = useLatestCallback(onPress);
  const gridWidth = Math.min(useScreenSize().width, READABLE_WIDTH) - 2 * SPACING.md;
  const { columnCount, tileWidth } = getGridLayout(gridWidth, MIN_FOOD_TILE_WIDTH * textScale);
  const rows = useMemo(
    () => createRows(searchFoods(query, language), columnCount),
    [query, language, columnCount],
  );

  function renderRow({ item: row }: { item: FoodRow }): ReactElement {
    return (
      <Stack gap="sm">
        {row.heading && (
          <Row style={styles.heading}>
            <CategoryBadge category={row.heading} size={22} />
            <Heading level={2}>{t(CATEGORY_NAMES[row.heading])}</Heading>
          </Row>
        )}
        <View style={styles.row}>
          {row.foods.map((food) => (
            <FoodTile
              key={food.key}
              food={food}
              name={food.names[language]}
              width={tileWidth}
              state={getTileState(food)}
              onPress={pressFood}
            />
          ))}
        </View>
      </Stack>
    );
  }

  return (
    <>
      <View style={[layoutStyles.page, styles.search]}>
        <SearchField label={t`Search`} onSearch={setQuery} />
      </View>
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.page}
        ListEmptyComponent={
          <Intro
            level={2}
            icon={SearchX}
            title={t`Nothing found`}
            message={t`Try another spelling, or use your own photo.`}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: 0, paddingBottom: SPACING.xs },
  heading: { paddingTop: SPACING.xs },
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
});
