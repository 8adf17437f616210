import { type ToolTextKey, translateToolText } from '../../i18n';
import { formatQuantity, type Quantity } from './quantity';

/** A number is inserted as it is, and selects the plural when it is named `count`. */
export type MessageValue = Quantity | Message | string | number;

/** An unformatted string: its key in `i18n/en/tools/` or `engine.json`, and its values. */
export interface Message {
  key: ToolTextKey;
  values?: Readonly<Record<string, MessageValue>>;
}

export function createMessage(key: ToolTextKey, values?: Message['values']): Message {
  return { key, values };
}

export function formatFigure(value: Quantity | Message): string {
  return 'key' in value ? formatMessage(value) : formatQuantity(value);
}

export function formatMessage({ key, values }: Message): string {
  if (!values) {
    return translateToolText(key);
  }
  const formattedValues: Record<string, string | number> = {};
  for (const [name, value] of Object.entries(values)) {
    formattedValues[name] = typeof value === 'object' ? formatFigure(value) : value;
  }
  return translateToolText(key, formattedValues);
}
