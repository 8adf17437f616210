import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  Conversion,
  ConversionDirection,
  ConversionInputs,
} from '../../calculators/exchange/conversion';
import { getCurrencyText } from '../../calculators/exchange/currencies';
import {
  estimateLongestWordWidth,
  IconButton,
  MIN_TOUCH_TARGET,
  SPACING,
  TextField,
  TYPOGRAPHY,
  useScaledContentWidth,
} from '../../design-system';
import { formatNumber } from '../../formatting/numbers';
import { translate, translateToolText } from '../../i18n';

/** The padding, border and currency sign of a field. */
const FIELD_CHROME_WIDTH = 56;
/** Amounts up to this one keep the layout stable while they are typed. */
const TYPICAL_AMOUNT = '9,999.00';

interface ConverterProps {
  inputs: ConversionInputs;
  conversion: Conversion | undefined;
  /** The message for the field that holds `inputs.amount`. */
  error: string | undefined;
  isDisabled: boolean;
  onChange: (changes: Partial<ConversionInputs>) => void;
}

/** Two amount fields. The one edited last is the input, and the other shows the result. */
export function Converter({
  inputs,
  conversion,
  error,
  isDisabled,
  onChange,
}: ConverterProps): ReactElement {
  const { currency, direction, amount } = inputs;
  const convertedText = conversion ? formatNumber(conversion.convertedAmount, 2) : '';
  const fieldWidth = (useScaledContentWidth() - MIN_TOUCH_TARGET - 2 * SPACING.xs) / 2;
  const textWidth = estimateLongestWordWidth(`${TYPICAL_AMOUNT} ${amount} ${convertedText}`);
  const isStacked = textWidth * TYPOGRAPHY.input.fontSize > fieldWidth - FIELD_CHROME_WIDTH;

  function renderField(
    fieldDirection: ConversionDirection,
    label: string,
    prefix: string,
  ): ReactElement {
    const isInput = fieldDirection === direction && !isDisabled;
    return (
      <TextField
        label={label}
        prefix={prefix}
        placeholder="0"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        editable={!isDisabled}
        aria-disabled={isDisabled}
        value={isInput ? amount : convertedText}
        error={isInput ? error : undefined}
        onChangeText={(text) => onChange({ direction: fieldDirection, amount: text })}
        style={!isStacked && styles.sideBySideField}
      />
    );
  }

  return (
    <View style={!isStacked && styles.row}>
      {renderField(
        'to-kwacha',
        getCurrencyText(currency, 'plural'),
        getCurrencyText(currency, 'sign'),
      )}
      <IconButton
        icon={isStacked ? 'swap-vertical' : 'swap-horizontal'}
        iconSize={20}
        color="primary"
        label={translate('exchangeRates.converter.swap')}
        disabled={isDisabled}
        onPress={() =>
          onChange({ direction: direction === 'to-kwacha' ? 'from-kwacha' : 'to-kwacha' })
        }
        style={isStacked ? styles.stackedSwap : styles.sideBySideSwap}
      />
      {renderField(
        'from-kwacha',
        translate('exchangeRates.kwacha'),
        translateToolText('prefixes.kwacha'),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  sideBySideField: { flex: 1 },
  sideBySideSwap: { marginTop: TYPOGRAPHY.label.lineHeight + SPACING.sm },
  stackedSwap: { zIndex: 1, alignSelf: 'flex-end', marginBottom: -SPACING.xxl },
});
