import { evaluateTool, type Evaluation } from '../../calculators/engine/evaluate-tool';
import { parseFieldValue } from '../../calculators/engine/field-values';
import type { RawInputs } from '../../calculators/engine/fields';
import { formatMessage, type Message } from '../../calculators/engine/message';
import type { FieldState } from '../../calculators/engine/resolve-inputs';
import { type Environment, RESULT_ERROR_KEY } from '../../calculators/engine/tool';
import { getFieldLabel, getToolPrompt } from '../../calculators/engine/tool-text';
import { translate } from '../../i18n';

/** What the result card says while there is no result. */
export interface FormStatus {
  /**
   * `missing`: a required field is empty. `incomplete`: the focused number is half typed.
   * `guidance`: an empty field needs a value after all. `invalid`: a field shows an error.
   * `refused`: the inputs are valid but have no result.
   */
  kind: 'missing' | 'incomplete' | 'guidance' | 'invalid' | 'refused';
  message: string;
  detail?: string;
}

export interface FormFeedback {
  /** The errors to show in red, by field key. */
  fieldErrors: Readonly<Record<string, string>>;
  /** The first field that prevents a result, a half-typed number aside. */
  blockingKey?: string;
  /** Null if there is a result. */
  status: FormStatus | null;
}

interface FormSnapshot {
  evaluation: Evaluation;
  inputs: RawInputs;
  environment: Environment;
  focusedKey: string | undefined;
  /** The fields that had focus and lost it. */
  blurredFields: Readonly<Partial<Record<string, boolean>>>;
}

const RESULT_FEEDBACK: FormFeedback = { fieldErrors: {}, status: null };
/** Digits that could follow a half-typed number. */
const COMPLETIONS = ['1', '01', '001', '0001', '00001', '000001'];
const SYNTAX_ERROR_KEYS: readonly Message['key'][] = [
  'errors.notNumeric',
  'errors.multipleDecimalMarks',
  'errors.misplacedSeparator',
];

/** Returns true if more digits in the focused field can remove the error under `errorKey`. */
function canTypingFixError(errorKey: string, snapshot: FormSnapshot): boolean {
  const { evaluation, inputs, environment, focusedKey } = snapshot;
  const focused = evaluation.fields.find(({ field }) => field.key === focusedKey);
  if (!focused || focused.isEmpty) {
    return false;
  }
  const { field, value } = focused;
  const texts = COMPLETIONS.map((digits) => `${inputs[field.key]}${digits}`);
  if (value === undefined) {
    return errorKey === field.key && texts.some((text) => 'value' in parseFieldValue(field, text));
  }
  return texts.some(
    (text) => evaluateTool(evaluation.tool, { ...inputs, [field.key]: text }, environment).result,
  );
}

function classifyError(
  key: string,
  error: Message,
  state: FieldState | undefined,
  snapshot: FormSnapshot,
): FormStatus['kind'] {
  if (error.key === 'errors.required') {
    const isClearedOrLeft = snapshot.inputs[key] !== undefined || snapshot.blurredFields[key];
    return isClearedOrLeft ? 'invalid' : 'missing';
  }
  if (canTypingFixError(key, snapshot)) {
    return 'incomplete';
  }
  if (key === RESULT_ERROR_KEY || !state) {
    return 'refused';
  }
  return state.isEmpty ? 'guidance' : 'invalid';
}

/** Decides which errors are shown in red beside their fields, and what the result card says. */
export function createFormFeedback(snapshot: FormSnapshot): FormFeedback {
  const { tool, fields, errors } = snapshot.evaluation;
  if (!errors) {
    return RESULT_FEEDBACK;
  }
  const fieldErrors: Record<string, string> = {};
  const emptyLabels: string[] = [];
  let blockingKey: string | undefined;
  let status: FormStatus | undefined;
  for (const [key, error] of Object.entries(errors)) {
    const state = fields.find(({ field }) => field.key === key);
    const kind = classifyError(key, error, state, snapshot);
    if (kind !== 'incomplete' && state) {
      blockingKey ??= key;
    }
    if (kind === 'invalid') {
      fieldErrors[key] = formatMessage(error);
    }
    if (error.key === 'errors.required') {
      emptyLabels.push(getFieldLabel(tool.id, key));
    } else if (kind === 'invalid') {
      const label = getFieldLabel(tool.id, key);
      status ??= { kind, message: translate('calculator.status.invalid', { label }) };
    } else {
      const isHalfTyped = SYNTAX_ERROR_KEYS.includes(error.key);
      const message = isHalfTyped ? translate('calculator.status.typing') : formatMessage(error);
      status ??= { kind, message };
    }
  }
  const hasTypedValue = fields.some(
    ({ field, isEmpty }) => !isEmpty && field.type !== 'enum' && field.type !== 'bool',
  );
  status ??= {
    kind: 'missing',
    message: getToolPrompt(tool.id),
    detail: hasTypedValue
      ? translate('calculator.status.missing', { labels: emptyLabels.join(', ') })
      : undefined,
  };
  return { fieldErrors, blockingKey, status };
}
