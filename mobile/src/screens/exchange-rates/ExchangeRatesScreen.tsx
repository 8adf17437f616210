import { type ReactElement, useCallback, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  type ConversionInputs,
  convertAmount,
  presentConversion,
  toConversionInputs,
} from '../../calculators/exchange/conversion';
import type { Currency } from '../../calculators/exchange/currencies';
import { EXCHANGE_RATES_ID } from '../../catalog/catalog';
import { useFieldFocus } from '../../components/fields/use-field-focus';
import { PinButton } from '../../components/PinButton';
import { KeyboardBar } from '../../components/result/KeyboardBar';
import { formatLabelledText } from '../../components/result/line-text';
import { ResultActions } from '../../components/result/ResultActions';
import {
  showToast,
  SPACING,
  StackScreen,
  useIsKeyboardVisible,
  useTheme,
} from '../../design-system';
import { useSettledAnnouncement } from '../../hooks/use-settled-announcement';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { DEFAULT_HISTORY_RANGE, type HistoryRange } from '../../store/exchange-rate-cache';
import { selectCachedExchangeRates } from '../../store/exchange-rates-slice';
import { refreshRatesAndHistory } from '../../store/exchange-rates-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { Converter } from './Converter';
import { CurrencyList } from './CurrencyList';
import { RateCard } from './RateCard';
import { RateReferences } from './RateReferences';
import { useLiveRates } from './use-live-rates';

export function ExchangeRatesScreen({ route }: RootScreenProps<'ExchangeRates'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isLive = useLiveRates();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { focus, scrollRef, formRef } = useFieldFocus();
  const pack = useAppSelector(selectActivePack);
  const cachedRates = useAppSelector(selectCachedExchangeRates);
  const [inputs, setInputs] = useState(() => toConversionInputs(route.params?.inputs ?? {}));
  const [range, setRange] = useState<HistoryRange>(DEFAULT_HISTORY_RANGE);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { currency } = inputs;
  const rate = cachedRates[currency];
  const { conversion, error } = rate ? convertAmount(inputs, rate) : {};
  const result = conversion ? { inputs, view: presentConversion(conversion, pack) } : null;
  const headline = result?.view.headline;
  const title = translate('exchangeRates.title');
  useSettledAnnouncement(headline ? formatLabelledText(headline) : error);

  function changeInputs(changes: Partial<ConversionInputs>): void {
    setInputs((previousInputs) => ({ ...previousInputs, ...changes }));
  }

  const selectCurrency = useCallback(
    (nextCurrency: Currency) => {
      setInputs((previousInputs) => ({ ...previousInputs, currency: nextCurrency }));
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
    [isMotionReduced, scrollRef],
  );

  async function refreshRates(): Promise<void> {
    setIsRefreshing(true);
    const hasSucceeded = await dispatch(refreshRatesAndHistory(currency, range));
    setIsRefreshing(false);
    if (!hasSucceeded) {
      showToast({ message: translate('exchangeRates.status.refreshFailed'), tone: 'error' });
    }
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshRates()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
  const footer = (
    <>
      {isKeyboardVisible && (
        <KeyboardBar headline={headline} message={error} focus={focus} nextKey={undefined} />
      )}
      <ResultActions
        toolId={EXCHANGE_RATES_ID}
        title={title}
        result={result}
        isHidden={isKeyboardVisible}
      />
    </>
  );
  return (
    <StackScreen
      title={title}
      headerAction={<PinButton toolId={EXCHANGE_RATES_ID} />}
      footer={footer}
      scrollRef={scrollRef}
      scrollViewProps={{ ...focus.scrollViewProps, refreshControl }}
    >
      <View ref={formRef} style={styles.form}>
        <RateCard
          currency={currency}
          range={range}
          isLive={isLive}
          onCurrencyChange={selectCurrency}
          onRangeChange={setRange}
        />
        <Converter
          inputs={inputs}
          conversion={conversion}
          error={error}
          isDisabled={!rate}
          focus={focus}
          onChange={changeInputs}
        />
      </View>
      <CurrencyList selectedCurrency={currency} isLive={isLive} onSelect={selectCurrency} />
      <RateReferences />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
