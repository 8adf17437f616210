import { formatDate } from '../../formatting/dates';
import { MissingRateError, RateReader } from '../../rate-pack/rate-reader';
import { listRevisions } from '../../rate-pack/revisions';
import type { RawInputs } from './fields';
import { createMessage, type Message } from './message';
import { isWithinResultLimit } from './quantity';
import { type FieldState, isRawValueEmpty, resolveInputs } from './resolve-inputs';
import type { CalculationResult, Note } from './result';
import {
  type Environment,
  InputError,
  RESULT_ERROR_KEY,
  type Tool,
  type ToolContext,
} from './tool';
import { createUsageNotes } from './usage-notes';

interface BaseEvaluation {
  tool: Tool;
  /** The fields to show, in order. */
  fields: FieldState[];
  /** The reader that the calculation used; its `usage` gives the sources. */
  rates: RateReader;
}

export interface SuccessfulEvaluation extends BaseEvaluation {
  result: CalculationResult & { notes: Note[] };
  errors?: undefined;
}

interface FailedEvaluation extends BaseEvaluation {
  result?: undefined;
  /** By field key, or under `RESULT_ERROR_KEY`. Never empty. */
  errors: Readonly<Record<string, Message>>;
}

export type Evaluation = SuccessfulEvaluation | FailedEvaluation;

function describeMissingRate({ table, date }: MissingRateError, fields: FieldState[]): InputError {
  const dateField = fields.find(({ field, value }) => field.type === 'date' && value === date);
  const firstDate = listRevisions(table)[0]?.asOf ?? table.asOf;
  const key = date < firstDate ? 'errors.dateBeforeRates' : 'errors.rateNotOnDate';
  return new InputError(dateField?.field.key ?? RESULT_ERROR_KEY, key, {
    title: table.title,
    date: formatDate(date),
    firstDate: formatDate(firstDate),
  });
}

/** Parses, validates and calculates. Bad input gives `errors`, never an exception. */
export function evaluateTool(
  tool: Tool,
  rawInputs: RawInputs,
  { pack, today, exchangeRates }: Environment,
): Evaluation {
  const rates = new RateReader(pack, today);
  const context: ToolContext = {
    pack,
    today,
    exchangeRates,
    rates,
    isProvided: (key) => !isRawValueEmpty(rawInputs[key]),
  };
  const { fields, inputs, errors } = resolveInputs(tool, rawInputs, context);
  if (Object.keys(errors).length > 0) {
    return { tool, fields, rates, errors };
  }

  let result: CalculationResult;
  try {
    result = tool.calculateResult(inputs, context);
  } catch (error) {
    const refusal = error instanceof MissingRateError ? describeMissingRate(error, fields) : error;
    if (refusal instanceof InputError) {
      return { tool, fields, rates, errors: { [refusal.fieldKey]: refusal.userMessage } };
    }
    throw error;
  }
  if (!Object.values(result.outputs).every(isWithinResultLimit)) {
    return {
      tool,
      fields,
      rates,
      errors: { [RESULT_ERROR_KEY]: createMessage('errors.tooLarge') },
    };
  }
  const notes = [...(result.notes ?? []), ...createUsageNotes(rates.usage)];
  return { tool, fields, rates, result: { ...result, notes } };
}
