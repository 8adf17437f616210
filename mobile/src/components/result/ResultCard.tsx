import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { LabelledText, ResultSummary } from '../../calculators/engine/result-view';
import { Amount, Card, createStylesHook, HeadlineAmount, SPACING, Text } from '../../design-system';
import { getColumnStyle } from './card-columns';
import { getHeadlineTone } from './headline-tone';
import { SplitBar } from './SplitBar';

const Highlight = memo(function Highlight({
  label,
  value,
  style,
}: LabelledText & { style: ViewStyle }) {
  return (
    <View style={style}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Amount variant="section">{value}</Amount>
    </View>
  );
});

export function ResultCard({ view }: { view: ResultSummary }): ReactElement {
  const styles = useStyles();
  const { headline, shares, highlights } = view;
  const tone = getHeadlineTone(headline);
  return (
    <Card accessible tone={tone} testID="result-card">
      <Text variant="label" color="textSecondary">
        {headline.label}
      </Text>
      <HeadlineAmount color={tone}>{headline.value}</HeadlineAmount>
      {headline.caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {headline.caption}
        </Text>
      )}
      {shares.length > 0 && <SplitBar shares={shares} />}
      {highlights.length > 0 && (
        <View style={styles.highlights}>
          {highlights.map((highlight, index) => (
            <Highlight
              key={index}
              {...highlight}
              style={
                highlights.length === 1 ? styles.soleHighlight : getColumnStyle(highlights.length)
              }
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  highlights: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: `${colors.textSecondary}33`,
  },
  soleHighlight: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
