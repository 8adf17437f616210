import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, TouchableCard } from '../design-system';
import { formatDate } from '../formatting/dates';
import { translate } from '../i18n';
import { RateReader } from '../rate-pack/rate-reader';
import { selectToday } from '../store/device-slice';
import { useAppSelector } from '../store/hooks';
import { selectActivePack } from '../store/rate-pack-slice';
import { formatDaysLeft, listDueDates } from '../tax-calendar/due-dates';
import { DueDateHeading } from './DueDateHeading';

/** Shows the soonest due date and opens the tax calendar. */
export function NextDueDateCard(): ReactElement | null {
  const navigation = useNavigation();
  const pack = useAppSelector(selectActivePack);
  const today = useAppSelector(selectToday);
  const [dueDate] = useMemo(() => listDueDates(new RateReader(pack, today)), [pack, today]);
  const [firstPayment, ...otherPayments] = dueDate?.payments ?? [];
  if (!dueDate || !firstPayment) return null;

  const title = translate('calendar.title');
  const summary = translate(otherPayments.length > 0 ? 'calendar.nextSeveral' : 'calendar.next', {
    title: firstPayment.title,
    count: otherPayments.length,
  });
  return (
    <TouchableCard
      aria-label={[title, summary, formatDate(dueDate.date), formatDaysLeft(dueDate.daysLeft)].join(
        ', ',
      )}
      onPress={() => navigation.navigate('TaxCalendar')}
      style={styles.card}
    >
      <DueDateHeading dueDate={dueDate} title={title} subtitle={summary} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, borderRadius: RADII.row } });
