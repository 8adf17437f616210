import { Decimal, ZERO } from '../../formatting/decimal';
import { MissingRateError } from '../../rate-pack/rate-reader';
import { parseFieldValue } from './field-values';
import type { Field, InputValue, RawInputs } from './fields';
import { createMessage, type Message } from './message';
import type { Tool, ToolContext } from './tool';

/** The state of a field that is shown. */
export interface FieldState {
  field: Field;
  /** The value in use. Undefined while the field is invalid, or empty with no default. */
  value: InputValue | undefined;
  /** True if the user left the field empty; `value` is then its default. */
  isEmpty: boolean;
  help: Message | undefined;
}

interface ResolvedInputs {
  fields: FieldState[];
  /** Complete only if `errors` is empty. */
  inputs: Record<string, InputValue>;
  errors: Record<string, Message>;
}

export function isRawValueEmpty(rawValue: RawInputs[string]): boolean {
  return rawValue === undefined || (typeof rawValue === 'string' && rawValue.trim() === '');
}

function getConstantDefault(field: Field): InputValue | undefined {
  switch (field.type) {
    case 'enum':
      return field.options[0];
    case 'date':
      return undefined;
    case 'bool':
    case 'int':
      return field.defaultValue;
    default:
      return field.defaultValue === undefined ? undefined : new Decimal(field.defaultValue);
  }
}

/** Returns the value that the tool receives for a field that is hidden, or empty with no default. */
function getNeutralValue(field: Field, today: string): InputValue {
  if (field.type === 'date') {
    return today;
  }
  return getConstantDefault(field) ?? (field.type === 'int' ? 0 : ZERO);
}

/** Runs a field rule. One that reads a rate the pack lacks on that date has no answer. */
function runRule<Result>(rule: () => Result): Result | undefined {
  try {
    return rule();
  } catch (error) {
    if (error instanceof MissingRateError) {
      return undefined;
    }
    throw error;
  }
}

/** Parses each typed value on its own, and gives empty fields their constant defaults. */
function parseRawInputs(tool: Tool, rawInputs: RawInputs): Omit<ResolvedInputs, 'fields'> {
  const inputs: Record<string, InputValue> = {};
  const errors: Record<string, Message> = {};
  for (const field of tool.inputSchema) {
    const rawValue = rawInputs[field.key] ?? '';
    const parsed = isRawValueEmpty(rawValue)
      ? { value: getConstantDefault(field) }
      : parseFieldValue(field, rawValue);
    if ('error' in parsed) {
      errors[field.key] = parsed.error;
    } else if (parsed.value !== undefined) {
      inputs[field.key] = parsed.value;
    }
  }
  return { inputs, errors };
}

/** Parses `rawInputs` against the tool's schema and applies its defaults and visibility rules. */
export function resolveInputs(
  tool: Tool,
  rawInputs: RawInputs,
  context: ToolContext,
): ResolvedInputs {
  const { inputs, errors: parseErrors } = parseRawInputs(tool, rawInputs);
  const displayContext = { ...context, rates: context.rates.withoutRecording() };

  function resolveEmptyField(field: Field): InputValue | undefined {
    const isCleared = rawInputs[field.key] !== undefined;
    if (field.required && isCleared) {
      return undefined;
    }
    const defaultRule = tool.defaults?.[field.key];
    if (defaultRule) {
      return runRule(() => defaultRule(inputs, context));
    }
    return field.type === 'date' && !field.required ? context.today : inputs[field.key];
  }

  const fields: FieldState[] = [];
  const errors: Record<string, Message> = {};
  for (const field of tool.inputSchema) {
    const { key } = field;
    if (runRule(() => tool.visibility?.[key]?.(inputs, displayContext)) === false) {
      inputs[key] = getNeutralValue(field, context.today);
      continue;
    }
    const isEmpty = isRawValueEmpty(rawInputs[key]);
    const value = isEmpty ? resolveEmptyField(field) : inputs[key];
    // A field whose default is unavailable must be typed; it never silently becomes 0.
    const needsValue = field.required || tool.defaults?.[key] !== undefined;
    if (value === undefined && (needsValue || !isEmpty)) {
      errors[key] =
        parseErrors[key] ??
        tool.requiredMessages?.[key]?.(inputs, displayContext) ??
        createMessage('errors.required');
    } else {
      inputs[key] = value ?? getNeutralValue(field, context.today);
    }
    const help = runRule(() => tool.help?.[key]?.(inputs, displayContext));
    fields.push({ field, value, isEmpty, help });
  }
  return { fields, inputs, errors };
}
