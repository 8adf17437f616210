import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ChartView } from '../../calculators/engine/result-view';
import { Card, SPACING, Text } from '../../design-system';
import { BarChart } from '../../design-system/charts/BarChart';
import { ColumnChart } from '../../design-system/charts/ColumnChart';
import { LineChart } from '../../design-system/charts/LineChart';

function renderChart(chart: ChartView): ReactElement {
  switch (chart.kind) {
    case 'bars':
      return <BarChart bars={chart.bars} />;
    case 'columns':
      return <ColumnChart {...chart} />;
    case 'line':
      return <LineChart title={chart.title} points={chart.points} variant="step" />;
  }
}

export function ChartCard({
  chart,
  footer,
}: {
  chart: ChartView;
  footer?: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textSecondary">
        {chart.title}
      </Text>
      {renderChart(chart)}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
