import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ListCard, ListRow, SPACING, useScaledContentWidth } from '../../design-system';
import { Sparkline } from '../../design-system/charts/Sparkline';
import { formatDate } from '../../formatting/dates';
import { formatMoney } from '../../formatting/numbers';
import { usePushScreen } from '../../hooks/use-push-screen';
import { useRateHistory } from '../../hooks/use-rate-history';
import { translate } from '../../i18n';
import { DEFAULT_HISTORY_RANGE } from '../../store/exchange-rate-cache';
import { selectDollarRate } from '../../store/exchange-rates-slice';
import { useAppSelector } from '../../store/hooks';

const MIN_WIDTH_FOR_SPARKLINE = 350;
const SPARKLINE_WIDTH = 44;

/** Opens Exchange rates. The sparkline comes from the cache and costs no request. */
export function DollarCard(): ReactElement {
  const pushScreen = usePushScreen();
  const hasRoom = useScaledContentWidth() >= MIN_WIDTH_FOR_SPARKLINE;
  const { rate, date } = useAppSelector(selectDollarRate);
  const { points } = useRateHistory('USD', DEFAULT_HISTORY_RANGE, false);
  return (
    <ListCard>
      <ListRow
        icon="swap-horizontal"
        title={translate('markets.dollar.title')}
        subtitle={translate(hasRoom ? 'markets.dollar.rate' : 'markets.dollar.stackedRate', {
          rate: formatMoney(rate),
          date: formatDate(date),
        })}
        trailing={
          <View style={styles.trailing}>
            {hasRoom && <Sparkline points={points} width={SPARKLINE_WIDTH} />}
            <Icon name="chevron-forward" size={18} />
          </View>
        }
        onPress={() => pushScreen('ExchangeRates', undefined)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
