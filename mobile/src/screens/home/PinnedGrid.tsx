import { type ReactElement, useCallback, useRef } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import type { CatalogEntry } from '../../catalog/catalog';
import {
  estimateTextWidth,
  IconTile,
  RADII,
  SPACING,
  Text,
  TouchableCard,
  TYPOGRAPHY,
  useContentWidth,
  useFontScale,
} from '../../design-system';
import { useOpenTool } from '../../hooks/use-open-tool';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';
import { calculateTileWidth, GRID_GAP, useFittingColumnCount } from './grid-columns';
import type { PinnedEntries } from './use-pinned-entries';

const MAX_COLUMN_COUNT = 3;
const NON_TEXT_WIDTH = 18;
/** A touch that moves before this delay scrolls the screen instead of dragging a tile. */
const DRAG_ACTIVATION_DELAY_MS = 350;

interface PinnedTileProps {
  entry: CatalogEntry;
  index: number;
  pins: PinnedEntries;
  /** The same for every tile, so that tiles are equal in height. */
  titleHeight: number;
  onPress: () => void;
}

function PinnedTile({ entry, index, pins, titleHeight, onPress }: PinnedTileProps): ReactElement {
  const title = entry.shortTitle;
  const actions = [
    ...(index > 0 ? (['moveEarlier'] as const) : []),
    ...(index < pins.entries.length - 1 ? (['moveLater'] as const) : []),
    'remove' as const,
  ].map((name) => ({ name, label: translate(`home.pins.${name}`, { title }) }));

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'moveEarlier') pins.moveEntry(entry, index - 1);
    if (actionName === 'moveLater') pins.moveEntry(entry, index + 1);
    if (actionName === 'remove') void pins.removeEntry(entry);
  }

  return (
    <TouchableCard
      testID={`pin-${entry.id}`}
      aria-label={title}
      accessibilityActions={actions}
      onAccessibilityAction={performAction}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={entry.icon} accent={entry.accent} />
      <View style={[styles.title, { minHeight: titleHeight }]}>
        <Text variant="label">{title}</Text>
      </View>
    </TouchableCard>
  );
}

interface PinnedGridProps {
  pins: PinnedEntries;
  /** The screen's scroll view, which scrolls when a tile is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function PinnedGrid({ pins, scrollRef }: PinnedGridProps): ReactElement {
  const { haptics } = useServices();
  const openTool = useOpenTool();
  const isDraggingRef = useRef(false);
  const titles = pins.entries.map(({ shortTitle }) => shortTitle);
  const { fontSize, lineHeight } = TYPOGRAPHY.label;
  const columnCount = Math.min(
    useFittingColumnCount(titles, fontSize, NON_TEXT_WIDTH),
    MAX_COLUMN_COUNT,
  );
  const fontScale = useFontScale();
  const titleWidth = calculateTileWidth(useContentWidth(), columnCount) - NON_TEXT_WIDTH;
  const hasWrappedTitle = titles.some(
    (title) => estimateTextWidth(title) * fontSize * fontScale > titleWidth,
  );
  const titleHeight = (hasWrappedTitle ? 2 : 1) * lineHeight * fontScale;

  const renderTile = useCallback<SortableGridRenderItem<CatalogEntry>>(
    ({ item, index }) => (
      <PinnedTile
        entry={item}
        index={index}
        pins={pins}
        titleHeight={titleHeight}
        onPress={() => {
          if (!isDraggingRef.current) openTool(item.id);
        }}
      />
    ),
    [pins, titleHeight, openTool],
  );

  return (
    <Sortable.Grid
      data={pins.entries}
      renderItem={renderTile}
      columns={columnCount}
      columnGap={GRID_GAP}
      rowGap={GRID_GAP}
      scrollableRef={scrollRef}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      activeItemScale={1.05}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      onDragStart={() => {
        isDraggingRef.current = true;
        haptics.playImpact();
      }}
      onOrderChange={() => haptics.playSelection()}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) pins.reorderEntries(data);
      }}
      onActiveItemDropped={() => {
        isDraggingRef.current = false;
      }}
    />
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'flex-end' },
  tile: {
    gap: 6,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.row,
  },
});
