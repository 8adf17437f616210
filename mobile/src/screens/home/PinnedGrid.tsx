import { type ReactElement, useCallback, useRef } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import type { CatalogEntry } from '../../catalog/catalog';
import {
  IconTile,
  RADII,
  SPACING,
  Text,
  TouchableCard,
  TYPOGRAPHY,
  useFontScale,
} from '../../design-system';
import { useOpenTool } from '../../hooks/use-open-tool';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';
import { GRID_GAP, useFittingColumnCount } from './grid-columns';
import type { PinnedEntries } from './use-pinned-entries';

const MAX_COLUMN_COUNT = 3;
const NON_TEXT_WIDTH = 18;
/** A touch that moves before this delay scrolls the screen instead of dragging a tile. */
const DRAG_ACTIVATION_DELAY_MS = 350;

interface PinnedTileProps {
  entry: CatalogEntry;
  index: number;
  pins: PinnedEntries;
  onPress: () => void;
}

function PinnedTile({ entry, index, pins, onPress }: PinnedTileProps): ReactElement {
  const title = entry.shortTitle;
  const twoLineHeight = 2 * TYPOGRAPHY.label.lineHeight * useFontScale();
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
      <Text variant="label" numberOfLines={2} style={{ minHeight: twoLineHeight }}>
        {title}
      </Text>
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
  const columnCount = useFittingColumnCount(titles, TYPOGRAPHY.label.fontSize, NON_TEXT_WIDTH);

  const renderTile = useCallback<SortableGridRenderItem<CatalogEntry>>(
    ({ item, index }) => (
      <PinnedTile
        entry={item}
        index={index}
        pins={pins}
        onPress={() => {
          if (!isDraggingRef.current) openTool(item.id);
        }}
      />
    ),
    [pins, openTool],
  );

  return (
    <Sortable.Grid
      data={pins.entries}
      renderItem={renderTile}
      columns={Math.min(columnCount, MAX_COLUMN_COUNT)}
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
  tile: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.row,
  },
});
