import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { layoutStyles, Stack } from '../../ui/layout';
import { ListCell } from '../../ui/list-row';
import { SPACING } from '../../ui/theme';
import { SyncBanners } from './sync-banners';

interface ParentListProps<Item> {
  readonly header: ReactNode;
  readonly items: readonly Item[];
  readonly renderItem: (item: Item) => ReactElement;
  /** Whether the items are drawn as the cells of one card. */
  readonly isCard?: boolean;
  /** About as many items as fill a phone's screen. */
  readonly itemsPerScreen?: number;
  readonly emptyState?: ReactElement;
  readonly footer?: ReactElement;
}

/** The scrolling body of a tab or a page. */
export function ParentList<Item extends { id: string }>({
  header,
  items,
  renderItem,
  isCard = true,
  itemsPerScreen = 8,
  emptyState,
  footer,
}: ParentListProps<Item>): ReactNode {
  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    if (!isCard) return renderItem(item);
    return (
      <ListCell index={index} count={items.length}>
        {renderItem(item)}
      </ListCell>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderCell}
      initialNumToRender={itemsPerScreen}
      maxToRenderPerBatch={itemsPerScreen}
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
