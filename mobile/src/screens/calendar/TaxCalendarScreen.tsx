import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listUsedSources } from '../../calculators/engine/sources';
import { DueDateHeading } from '../../components/DueDateHeading';
import { Disclaimer } from '../../components/result/Disclaimer';
import { SourceList } from '../../components/result/SourceList';
import {
  ListCard,
  ListRow,
  Notice,
  SegmentedControl,
  SPACING,
  StackScreen,
} from '../../design-system';
import { formatWeekdayAndDate } from '../../formatting/dates';
import { useOpenTool } from '../../hooks/use-open-tool';
import { translate } from '../../i18n';
import { RateReader } from '../../rate-pack/rate-reader';
import { selectToday } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { AUDIENCES, type DueDate, listDueDates } from '../../tax-calendar/due-dates';

const FILTERS = ['all', ...AUDIENCES] as const;

function DueDateCard({ dueDate }: { dueDate: DueDate }): ReactElement {
  const openTool = useOpenTool();
  return (
    <ListCard>
      <View accessible role="heading" style={styles.heading}>
        <DueDateHeading
          dueDate={dueDate}
          title={formatWeekdayAndDate(dueDate.date)}
          subtitle={translate('calendar.paymentCount', { count: dueDate.payments.length })}
        />
      </View>
      {dueDate.payments.map(({ obligationId, toolId, title, period }) => (
        <ListRow
          key={obligationId}
          title={title}
          subtitle={period}
          aria-label={`${title}, ${period}`}
          accessibilityHint={translate('calendar.openToolHint')}
          onPress={() => openTool(toolId)}
          style={styles.payment}
        />
      ))}
    </ListCard>
  );
}

export function TaxCalendarScreen(): ReactElement {
  const pack = useAppSelector(selectActivePack);
  const today = useAppSelector(selectToday);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { dueDates, sources } = useMemo(() => {
    const rates = new RateReader(pack, today);
    return {
      dueDates: listDueDates(rates, filter === 'all' ? undefined : filter),
      sources: listUsedSources(rates),
    };
  }, [pack, today, filter]);

  return (
    <StackScreen title={translate('calendar.title')}>
      <SegmentedControl
        label={translate('calendar.audienceLabel')}
        options={FILTERS.map((value) => ({
          value,
          label: translate(`calendar.audiences.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {dueDates.map((dueDate) => (
        <DueDateCard key={dueDate.date} dueDate={dueDate} />
      ))}
      <Notice message={translate('calendar.note')} />
      <SourceList sources={sources} />
      <Disclaimer />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.md },
  payment: { paddingVertical: 10 },
});
