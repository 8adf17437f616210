import type { RatePack } from '../../api/types.gen';
import type { Decimal } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { IndicatorId, TableId } from '../../rate-pack/table-catalog';
import type { Field, InputsOf, InputValue, RawInputs } from './fields';
import { createMessage, type Message } from './message';
import type { CalculationResult } from './result';

export const CATEGORY_IDS = [
  'money',
  'tax',
  'salary',
  'transport',
  'household',
  'investments',
  'loans',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

/** Cached exchange rates by currency code, in kwacha per unit. */
export type CachedExchangeRates = Readonly<
  Partial<Record<string, { rate: Decimal; date: string }>>
>;

/** What the caller of `evaluateTool` supplies. */
export interface Environment {
  pack: RatePack;
  today: string;
  exchangeRates?: CachedExchangeRates;
}

export interface ToolContext<Key extends PropertyKey = string> extends Environment {
  /** Reads the pack as of `today`; `rates.withDate` selects another date. */
  rates: RateReader;
  /** Returns true if the user typed or chose the value, as opposed to leaving it to its default. */
  isProvided(key: Key): boolean;
}

/** Fills several fields with one tap. */
export interface Preset {
  label: Message;
  inputs: RawInputs;
}

/** `inputs` holds the valid typed values, the constant defaults and the defaults of earlier fields. */
type FieldRule<Inputs, Result> = (
  inputs: Partial<Inputs>,
  context: ToolContext<keyof Inputs>,
) => Result;

interface ToolDefinition<Fields extends readonly Field[], Inputs> {
  /** Also the key of the tool's strings. */
  id: string;
  category: CategoryId;
  guideId: string;
  /** Every table that the tool can read. */
  rateTableIds: readonly TableId[];
  /** Every indicator that the tool can read. */
  indicatorIds?: readonly IndicatorId[];
  /** In display order. */
  inputSchema: Fields;
  /** Defaults that depend on the pack, the date or other inputs. Only empty fields consult them. */
  defaults?: { [Key in keyof Inputs]?: FieldRule<Inputs, Inputs[Key] | undefined> };
  /** A field whose rule returns false is hidden, and its typed value is ignored. */
  visibility?: { [Key in keyof Inputs]?: FieldRule<Inputs, boolean> };
  /** Replaces `<tool>.fields.<key>.help` with help that quotes a figure. */
  help?: { [Key in keyof Inputs]?: FieldRule<Inputs, Message | undefined> };
  /** Replaces "Required" with a message that says why the field is asked for. */
  requiredMessages?: { [Key in keyof Inputs]?: FieldRule<Inputs, Message> };
  /** Labelled by `<tool>.presetsLabel`. */
  getPresets?(rates: RateReader): Preset[];
  /** Pure. Throws `InputError` where the inputs have no result. */
  calculateResult(inputs: Inputs, context: ToolContext<keyof Inputs>): CalculationResult;
}

export type Tool = ToolDefinition<readonly Field[], Readonly<Record<string, InputValue>>>;

/** Types a tool's rules and `calculateResult` from its `inputSchema`. */
export function defineTool<const Fields extends readonly Field[]>(
  definition: ToolDefinition<Fields, InputsOf<Fields>>,
): Tool {
  // `resolveInputs` builds the inputs from the same schema, so erasing their type is sound.
  return definition as unknown as Tool;
}

/** The key of an error that belongs to no single field. */
export const RESULT_ERROR_KEY = 'result';

/** Inputs that are valid one by one but have no result together. */
export class InputError extends Error {
  readonly userMessage: Message;

  /** `fieldKey` is the field to correct, or `RESULT_ERROR_KEY`. */
  constructor(
    readonly fieldKey: string,
    key: ToolTextKey,
    values?: Message['values'],
  ) {
    super(`Input "${fieldKey}" was refused: ${key}`);
    this.userMessage = createMessage(key, values);
  }
}
