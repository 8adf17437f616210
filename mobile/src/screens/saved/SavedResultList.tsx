import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SectionHeader, SPACING } from '../../design-system';
import { formatMonth } from '../../formatting/dates';
import type { SavedResultSummary } from '../../store/saved-result';
import { SavedResultRow } from './SavedResultRow';

/** A string is a month heading, as `YYYY-MM`. */
type ListItem = string | SavedResultSummary;

/** The default would keep the scroll position and hide a newly saved result above it. */
const CONTENT_POSITION = { disabled: true };

interface SavedResultListProps {
  summaries: SavedResultSummary[];
  header: ReactElement | null;
}

export function SavedResultList({ summaries, header }: SavedResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(() => insertMonthHeadings(summaries), [summaries]);
  return (
    <FlashList
      ref={listRef}
      data={items}
      ListHeaderComponent={header}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={styles.content}
    />
  );
}

function insertMonthHeadings(summaries: SavedResultSummary[]): ListItem[] {
  return summaries.flatMap((summary, index) => {
    const month = summary.savedOn.slice(0, 'YYYY-MM'.length);
    return summaries[index - 1]?.savedOn.startsWith(month) ? [summary] : [month, summary];
  });
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: ListItem): string {
  return typeof item === 'string' ? 'month' : 'result';
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return (
    <View style={styles.item}>
      {typeof item === 'string' ? (
        <SectionHeader variant="group" title={formatMonth(item)} />
      ) : (
        <SavedResultRow summary={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl },
  item: { paddingBottom: SPACING.sm },
});
