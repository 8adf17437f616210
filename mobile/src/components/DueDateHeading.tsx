import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, Pill, RADII, SPACING, Text, useIsNarrowLayout } from '../design-system';
import { formatShortMonth } from '../formatting/dates';
import { type DueDate, formatDaysLeft } from '../tax-calendar/due-dates';

const URGENT_DAY_COUNT = 7;

interface DueDateHeadingProps {
  dueDate: DueDate;
  title: string;
  subtitle: string;
}

/** A calendar tile, two lines of text and the days left. */
export function DueDateHeading({ dueDate, title, subtitle }: DueDateHeadingProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { date, daysLeft } = dueDate;
  const isUrgent = daysLeft <= URGENT_DAY_COUNT;
  return (
    <View style={[styles.heading, !isNarrow && styles.row]}>
      <View style={styles.tile}>
        <Text variant="badge" color="violet" maxFontSizeMultiplier={1.3}>
          {formatShortMonth(date)}
        </Text>
        <Text isTabular variant="header" color="violet" style={styles.day}>
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={!isNarrow && styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{title}</Text>
          <Pill label={formatDaysLeft(daysLeft)} tone={isUrgent ? 'warning' : 'neutral'} />
        </View>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    minWidth: 48,
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    backgroundColor: colors.violetContainer,
  },
  day: { lineHeight: 20 },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 2,
  },
}));
