import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { layoutStyles, Stack } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { SyncBanners } from './sync-banners';

interface TabListProps<Item> {
  readonly header: ReactNode;
  readonly items: readonly Item[];
  readonly renderItem: ListRenderItem<Item>;
  readonly initialItemCount?: number;
  readonly emptyState?: ReactElement;
  readonly footer?: ReactElement;
}

/** The scrolling body of a tab. */
export function TabList<Item extends { id: string }>({
  header,
  items,
  renderItem,
  initialItemCount = 12,
  emptyState,
  footer,
}: TabListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={initialItemCount}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.page}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <SyncBanners />
          {header}
        </Stack>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
