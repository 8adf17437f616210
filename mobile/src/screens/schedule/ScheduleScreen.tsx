import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { evaluateTool } from '../../calculators/engine/evaluate-tool';
import { presentResult } from '../../calculators/engine/present-result';
import type { ResultView } from '../../calculators/engine/result-view';
import { findTool } from '../../calculators/registry';
import { ResultCard } from '../../components/result/ResultCard';
import {
  EmptyState,
  GUTTER,
  SPACING,
  StackScreen,
  Text,
  useContentWidth,
  useFontScale,
} from '../../design-system';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { selectEnvironment } from '../../store/environment-selector';
import { useAppSelector } from '../../store/hooks';
import { createScheduleTable, fitColumns, type ScheduleTable } from './schedule-table';
import { StackedRow, TableHeader, TableRow } from './ScheduleRows';

const STICKY_INDICES = [0];

function ScheduleList({ view, table }: { view: ResultView; table: ScheduleTable }): ReactElement {
  const rowWidth = useContentWidth();
  const fontScale = useFontScale();
  const layout = useMemo(
    () => fitColumns(table, rowWidth, fontScale),
    [table, rowWidth, fontScale],
  );
  const { headers, rows } = table;
  // The headers are the first item, so that they stick to the top once the summary has scrolled.
  const items = useMemo(() => (layout ? [headers, ...rows] : rows), [layout, headers, rows]);
  return (
    <FlashList
      data={items}
      extraData={layout}
      stickyHeaderIndices={layout ? STICKY_INDICES : undefined}
      getItemType={(cells) => (cells === headers ? 'header' : 'row')}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.summary}>
          <ResultCard view={view} />
          <Text variant="caption" color="textSecondary">
            {translate('calculator.schedule.count', { count: rows.length })}
          </Text>
        </View>
      }
      renderItem={({ item: cells, index }) => {
        if (!layout) return <StackedRow headers={headers} cells={cells} />;
        if (cells === headers) return <TableHeader headers={headers} layout={layout} />;
        return (
          <TableRow headers={headers} cells={cells} layout={layout} isShaded={index % 2 === 0} />
        );
      }}
    />
  );
}

export function ScheduleScreen({ route, navigation }: RootScreenProps<'Schedule'>): ReactElement {
  const { toolId, inputs } = route.params;
  const environment = useAppSelector(selectEnvironment);
  const content = useMemo(() => {
    const tool = findTool(toolId);
    const evaluation = tool && evaluateTool(tool, inputs, environment);
    if (!evaluation?.result?.schedule) return null;
    return {
      view: presentResult(evaluation),
      table: createScheduleTable(evaluation.result.schedule),
    };
  }, [toolId, inputs, environment]);
  return (
    <StackScreen title={translate('calculator.schedule.title')} isScrollable={!content}>
      {content ? (
        <ScheduleList {...content} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={translate('calculator.schedule.unavailableTitle')}
          message={translate('calculator.schedule.unavailableMessage')}
          action={{
            label: translate('calculator.schedule.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.xxl },
  summary: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
