import type { CrashReport } from '../api/types.gen';

type StackFrame = CrashReport['frames'][number];
export type CrashContext = Omit<CrashReport, 'errorType' | 'frames'>;

const MAXIMUM_FRAME_COUNT = 30;
const BUILT_IN_ERROR_TYPES = [TypeError, RangeError, ReferenceError, SyntaxError, URIError, Error];
/** `at name (address at file:1:2)` in Hermes bytecode; `at name (file:1:2)` or `at file:1:2`. */
const FRAME_PATTERN = /^ {4}at (?:(.+?) \()?(?:address at )?(.+):(\d{1,9}):(\d{1,9})\)?$/;
// Neither pattern admits a digit or a space, so a name computed from an amount cannot match.
const FUNCTION_NAME_PATTERN = /^[A-Za-z_$][A-Za-z_$.]{0,79}$/;
const FILE_NAME_PATTERN = /^[A-Za-z.-]{1,60}\.(?:bundle|jsbundle|[jt]sx?)$/;

/**
 * Builds a report from the error's class and code positions only. `error.message` and `error.name`
 * are never copied, because either can hold text that the user typed.
 */
export function createCrashReport(error: unknown, context: CrashContext): CrashReport {
  const errorType = BUILT_IN_ERROR_TYPES.find((type) => error instanceof type)?.name ?? 'NonError';
  const frames = getStackLines(error).flatMap(parseFrame).slice(0, MAXIMUM_FRAME_COUNT);
  return { errorType, frames, ...context };
}

// A stack starts with `name: message`, and a multi-line message can imitate frames. A stack whose
// header cannot be located exactly is dropped.
function getStackLines(error: unknown): string[] {
  if (!(error instanceof Error) || typeof error.stack !== 'string') {
    return [];
  }
  const { stack, message } = error;
  // V8 writes the header before a subclass assigns `name`; Hermes writes it on first access.
  const header = [error.name, error.constructor.name, 'Error']
    .map((name) => (message === '' ? `${name}\n` : `${name}: ${message}\n`))
    .find((candidate) => stack.startsWith(candidate));
  return header === undefined ? [] : stack.slice(header.length).split('\n');
}

function parseFrame(stackLine: string): StackFrame[] {
  const [, functionName = '', location = '', line, column] = FRAME_PATTERN.exec(stackLine) ?? [];
  const fileName =
    location
      .split(/\/*[?&]/)[0]
      ?.split('/')
      .pop() ?? '';
  if (!FILE_NAME_PATTERN.test(fileName)) {
    return [];
  }
  return [
    {
      functionName: FUNCTION_NAME_PATTERN.test(functionName) ? functionName : 'anonymous',
      fileName,
      line: Number(line),
      column: Number(column),
    },
  ];
}
