import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FigureColumn, FigureColumns } from '../../components/markets/FigureColumns';
import { Amount, Card, SPACING, Touchable } from '../../design-system';
import { formatDate, formatShortMonthAndYear } from '../../formatting/dates';
import { formatMoney, formatPercent } from '../../formatting/numbers';
import { usePushScreen } from '../../hooks/use-push-screen';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import { selectDollarRate } from '../../store/exchange-rates-slice';
import { useAppSelector } from '../../store/hooks';

/** The dollar, petrol and inflation figures. Each opens the screen that has its detail. */
export function MarketStrip(): ReactElement {
  const navigation = useNavigation();
  const pushScreen = usePushScreen();
  const rates = useRateReader();
  const dollar = useAppSelector(selectDollarRate);
  const inflation = rates.getLatestIndicatorPoint('inflation');
  const figures = [
    {
      label: translate('markets.strip.dollar'),
      value: formatMoney(dollar.rate),
      date: formatDate(dollar.date),
      onPress: () => pushScreen('ExchangeRates', undefined),
    },
    {
      label: translate('markets.strip.petrol'),
      value: formatMoney(rates.getFigure('fuel-prices', 'petrol')),
      date: formatDate(rates.getRevision('fuel-prices').asOf),
      onPress: () => pushScreen('Fuel', undefined),
    },
    {
      label: translate('markets.strip.inflation'),
      value: formatPercent(inflation.value, 1),
      date: formatShortMonthAndYear(inflation.period),
      onPress: () => navigation.navigate('Tabs', { screen: 'Markets' }),
    },
  ];
  return (
    <Card style={styles.card}>
      <FigureColumns>
        {figures.map(({ label, value, date, onPress }) => (
          <Touchable
            key={label}
            aria-label={`${label}, ${value}, ${date}`}
            onPress={onPress}
            style={styles.figure}
          >
            <FigureColumn label={label} date={date}>
              <Amount variant="section">{value}</Amount>
            </FigureColumn>
          </Touchable>
        ))}
      </FigureColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  figure: { flexGrow: 1 },
});
