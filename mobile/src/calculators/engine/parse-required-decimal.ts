import { Decimal } from '../../formatting/decimal';
import { translateToolText } from '../../i18n';
import { parseFieldValue } from './field-values';
import type { NumericField } from './fields';
import { formatMessage } from './message';

/** Parses a required number field outside a tool. `error` is the text to show under the field. */
export function parseRequiredDecimal(
  field: NumericField,
  text: string,
): { value: Decimal; error?: undefined } | { value?: undefined; error: string } {
  if (text.trim() === '') {
    return { error: translateToolText('errors.required') };
  }
  const parsed = parseFieldValue(field, text);
  return 'error' in parsed
    ? { error: formatMessage(parsed.error) }
    : { value: new Decimal(String(parsed.value)) };
}
