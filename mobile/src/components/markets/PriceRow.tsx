import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Amount,
  MIN_TOUCH_TARGET,
  SPACING,
  Text,
  Touchable,
  useIsNarrowLayout,
  WrappingRow,
} from '../../design-system';
import type { TouchableProps } from '../../design-system/Touchable';
import { Change, type ChangeView, describeChange } from './Change';

/** Keeps the sparklines of consecutive rows aligned. */
const MIN_FIGURE_WIDTH = 72;

interface PriceRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress'> {
  title: string;
  subtitle?: string;
  price?: string;
  change?: ChangeView;
  /** Decorations before and after the title. Both are left out when enlarged text needs the width. */
  leading?: ReactNode;
  sparkline?: ReactNode;
}

/** A name, its price and the change under the price, read as one element by screen readers. */
export function PriceRow({
  title,
  subtitle,
  price,
  change,
  leading,
  sparkline,
  ...touchableProps
}: PriceRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const label = [title, price, change && describeChange(change), subtitle]
    .filter(Boolean)
    .join(', ');
  const figure = price !== undefined && (
    <View style={styles.trailing}>
      {!isNarrow && sparkline}
      <View style={isNarrow ? styles.narrowFigure : styles.figure}>
        <Amount>{price}</Amount>
        {change && <Change change={change} />}
      </View>
    </View>
  );
  const content = (
    <>
      {!isNarrow && leading}
      <View style={styles.content}>
        <WrappingRow trailing={figure}>
          <Text variant={touchableProps['aria-checked'] ? 'bodyStrong' : 'body'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </WrappingRow>
      </View>
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} aria-label={label} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  narrowFigure: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  figure: { minWidth: MIN_FIGURE_WIDTH, alignItems: 'flex-end' },
});
