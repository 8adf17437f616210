import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFieldNumber } from '../../calculators/engine/field-values';
import {
  AMOUNT_FIELDS,
  type Conversion,
  type ConversionDirection,
  type ConversionInputs,
} from '../../calculators/exchange/conversion';
import { getCurrencyText } from '../../calculators/exchange/currencies';
import type { FieldFocus } from '../../components/fields/use-field-focus';
import { AmountInput } from '../../components/markets/AmountInput';
import {
  estimateLongestWordWidth,
  SPACING,
  Text,
  TYPOGRAPHY,
  useContentWidth,
  useIsNarrowLayout,
} from '../../design-system';
import { formatNumber } from '../../formatting/numbers';
import { translate, translateToolText } from '../../i18n';

const SEPARATOR_WIDTH = SPACING.xxl;
/** The padding, border and currency sign of a field. */
const FIELD_CHROME_WIDTH = 56;
/** A `TextField` shrinks a long amount to this size. */
const SMALLEST_FONT_SIZE = TYPOGRAPHY.reading.fontSize;
const SEPARATOR_OFFSET = 38;

interface ConverterProps {
  inputs: ConversionInputs;
  conversion: Conversion | undefined;
  /** The message for the field that holds `inputs.amount`. */
  error: string | undefined;
  isDisabled: boolean;
  focus: FieldFocus;
  onChange: (changes: Partial<ConversionInputs>) => void;
}

/** Two amount fields. The one edited last is the input, and the other shows the result. */
export function Converter({
  inputs,
  conversion,
  error,
  isDisabled,
  focus,
  onChange,
}: ConverterProps): ReactElement {
  const { currency, direction, amount } = inputs;
  const amountText = conversion && formatFieldNumber(AMOUNT_FIELDS[direction], conversion.amount);
  const convertedText = conversion && formatNumber(conversion.convertedAmount, 2);
  const halfWidth = (useContentWidth() - SEPARATOR_WIDTH) / 2;
  const textWidth = estimateLongestWordWidth(`${amountText ?? amount} ${convertedText ?? ''}`);
  const isStacked =
    useIsNarrowLayout() || textWidth * SMALLEST_FONT_SIZE > halfWidth - FIELD_CHROME_WIDTH;

  function renderField(
    fieldDirection: ConversionDirection,
    label: string,
    prefix: string,
  ): ReactElement {
    const isInput = fieldDirection === direction && !isDisabled;
    return (
      <AmountInput
        fieldKey={fieldDirection}
        focus={focus}
        label={label}
        prefix={prefix}
        rawText={isInput ? amount : undefined}
        formattedText={isInput ? amountText : convertedText}
        error={isInput ? error : undefined}
        isDisabled={isDisabled}
        width={isStacked ? undefined : halfWidth}
        onChange={(text) => onChange({ direction: fieldDirection, amount: text })}
        style={!isStacked && styles.sideBySideField}
      />
    );
  }

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {renderField(
        'to-kwacha',
        getCurrencyText(currency, 'plural'),
        getCurrencyText(currency, 'sign'),
      )}
      {!isStacked && (
        <Text aria-hidden variant="header" color="textSecondary" style={styles.separator}>
          =
        </Text>
      )}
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
  stack: { gap: SPACING.md },
  sideBySideField: { flex: 1 },
  separator: { width: SEPARATOR_WIDTH, marginTop: SEPARATOR_OFFSET, textAlign: 'center' },
});
