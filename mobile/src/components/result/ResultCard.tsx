import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { LabelledText, ResultView } from '../../calculators/engine/result-view';
import { Amount, Card, createStylesHook, HeadlineAmount, SPACING } from '../../design-system';
import { MemoizedText } from './MemoizedText';
import { SplitBar } from './SplitBar';

const Highlight = memo(function Highlight({ label, value }: LabelledText) {
  const styles = useStyles();
  return (
    <View style={styles.highlight}>
      <MemoizedText variant="caption" color="textSecondary">
        {label}
      </MemoizedText>
      <Amount variant="section">{value}</Amount>
    </View>
  );
});

export function ResultCard({ view }: { view: ResultView }): ReactElement {
  const styles = useStyles();
  const { headline, shares, highlights } = view;
  return (
    <Card accessible tone="primary" testID="result-card">
      <MemoizedText variant="label" color="textSecondary">
        {headline.label}
      </MemoizedText>
      <HeadlineAmount color="primary">{headline.value}</HeadlineAmount>
      {headline.caption !== undefined && (
        <MemoizedText variant="caption" color="textSecondary">
          {headline.caption}
        </MemoizedText>
      )}
      {shares.length > 0 && <SplitBar shares={shares} />}
      {highlights.length > 0 && (
        <View style={styles.highlights}>
          {highlights.map((highlight, index) => (
            <Highlight key={index} {...highlight} />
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
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: `${colors.primary}29`,
  },
  highlight: { flexGrow: 1, maxWidth: '100%' },
}));
