import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_IDS } from '../../calculators/engine/tool';
import { CATEGORY_APPEARANCES, LEARN_APPEARANCE } from '../../catalog/categories';
import {
  IconTile,
  RADII,
  SPACING,
  Text,
  TouchableCard,
  TYPOGRAPHY,
  useContentWidth,
} from '../../design-system';
import { translate } from '../../i18n';
import { calculateTileWidth, GRID_GAP, useFittingColumnCount } from './grid-columns';

const MAX_COLUMN_COUNT = 2;
/** The border, padding, gap and icon of a tile, for each icon size. */
const REGULAR_NON_TEXT_WIDTH = 76;
const COMPACT_NON_TEXT_WIDTH = 52;

export function CategoryGrid(): ReactElement {
  const navigation = useNavigation();
  const tiles = [
    ...CATEGORY_IDS.map((categoryId) => ({
      ...CATEGORY_APPEARANCES[categoryId],
      title: translate(`home.categories.${categoryId}.title`),
      onPress: () => navigation.navigate('Category', { categoryId }),
    })),
    {
      ...LEARN_APPEARANCE,
      title: translate('common.tabs.Learn'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Learn' }),
    },
  ];
  const titles = tiles.map(({ title }) => title);
  const regularCount = useFittingColumnCount(
    titles,
    TYPOGRAPHY.tile.fontSize,
    REGULAR_NON_TEXT_WIDTH,
  );
  const compactCount = useFittingColumnCount(
    titles,
    TYPOGRAPHY.label.fontSize,
    COMPACT_NON_TEXT_WIDTH,
  );
  const isCompact = regularCount < MAX_COLUMN_COUNT && compactCount >= MAX_COLUMN_COUNT;
  const columnCount = Math.min(compactCount, MAX_COLUMN_COUNT);
  const width = Math.floor(calculateTileWidth(useContentWidth(), columnCount));

  return (
    <View style={styles.grid}>
      {tiles.map(({ icon, accent, title, onPress }) => (
        <TouchableCard
          key={title}
          aria-label={title}
          onPress={onPress}
          style={[styles.tile, isCompact && styles.compactTile, { width }]}
        >
          <IconTile icon={icon} accent={accent} size={isCompact ? 'small' : 'medium'} />
          <Text variant={isCompact ? 'label' : 'tile'} style={styles.title}>
            {title}
          </Text>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  compactTile: { minHeight: 62, gap: 6, paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  title: { flex: 1 },
});
