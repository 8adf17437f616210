import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CURRENCIES,
  type Currency,
  formatExchangeRate,
  getCurrencyText,
} from '../../calculators/exchange/currencies';
import { Change, computePercentChange } from '../../components/markets/Change';
import { HeadlineAmount, Icon, OptionSheet, SPACING, Text, Touchable } from '../../design-system';
import { translate } from '../../i18n';
import { selectToday } from '../../store/device-slice';
import { selectCachedExchangeRates } from '../../store/exchange-rates-slice';
import { useAppSelector } from '../../store/hooks';
import { formatRateDate } from './rate-labels';
import { RateStatusPill } from './RateStatusPill';

const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: getCurrencyText(currency, 'name'),
  description: currency,
}));

interface RateHeadlineProps {
  currency: Currency;
  onCurrencyChange: (currency: Currency) => void;
}

/** The chosen currency's rate. Its date and the age of the cache are shown separately. */
export function RateHeadline({ currency, onCurrencyChange }: RateHeadlineProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const today = useAppSelector(selectToday);
  const cachedRate = useAppSelector(selectCachedExchangeRates)[currency];
  const name = getCurrencyText(currency, 'name');
  return (
    <View>
      <View style={styles.header}>
        <Touchable
          aria-label={translate('exchangeRates.picker.label', { name })}
          onPress={() => setIsPickerVisible(true)}
          style={styles.picker}
        >
          <Text variant="bodyStrong" style={styles.shrinkable}>
            {translate('exchangeRates.oneUnit', { name })}
          </Text>
          <Icon name="chevron-down" size={16} color="primary" />
        </Touchable>
        {cachedRate && <RateStatusPill fetchedAt={cachedRate.fetchedAt} />}
      </View>
      {cachedRate ? (
        <View accessible>
          <HeadlineAmount>{formatExchangeRate(cachedRate.rate)}</HeadlineAmount>
          <View style={styles.details}>
            {cachedRate.previousRate && (
              <Change
                variant="label"
                change={computePercentChange(cachedRate.previousRate, cachedRate.rate)}
              />
            )}
            <Text variant="caption" color="textSecondary" style={styles.shrinkable}>
              {formatRateDate(cachedRate.date, today)}
            </Text>
          </View>
        </View>
      ) : (
        <Text variant="figure" color="textSecondary">
          {translate('exchangeRates.noRate')}
        </Text>
      )}
      <OptionSheet
        isVisible={isPickerVisible}
        title={translate('exchangeRates.picker.title')}
        options={CURRENCY_OPTIONS}
        value={currency}
        onChange={onCurrencyChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  picker: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
});
