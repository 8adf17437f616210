import fc from 'fast-check';

import { createCrashReport } from './crash-report';

const CONTEXT = {
  screen: 'Calculator',
  appVersion: '1.0.0',
  ratePackVersion: '2027.01.01.01',
  platform: 'android',
} as const;
const HERMES_FRAMES = [
  '    at calculateResult (address at index.android.bundle:1:234567)',
  '    at map (native)',
  '    at ?anon_0_ (address at /var/containers/Bundle/Application/1F-2/Ngwee.app/main.jsbundle:1:89)',
  '    ... skipping 12 frames',
  '    at tryCallOne (address at InternalBytecode.js:1:1180)',
].join('\n');
const EXPECTED_FRAMES = [
  { functionName: 'calculateResult', fileName: 'index.android.bundle', line: 1, column: 234567 },
  { functionName: 'anonymous', fileName: 'main.jsbundle', line: 1, column: 89 },
  { functionName: 'tryCallOne', fileName: 'InternalBytecode.js', line: 1, column: 1180 },
];
const TYPED_AMOUNT = '987654321';

function createHermesError(message: string, name = 'TypeError', frames = HERMES_FRAMES) {
  const stack = `${message === '' ? name : `${name}: ${message}`}\n${frames}`;
  return Object.assign(new TypeError(message), { name, stack });
}

describe('createCrashReport', () => {
  it('reads the type and frames of a Hermes stack, without directories', () => {
    expect(createCrashReport(createHermesError('undefined is not a function'), CONTEXT)).toEqual({
      errorType: 'TypeError',
      frames: EXPECTED_FRAMES,
      ...CONTEXT,
    });
  });

  it('reads the frames of a V8 stack', () => {
    const { frames } = createCrashReport(new RangeError('failure'), CONTEXT);
    expect(frames[0]?.fileName).toBe('crash-report.test.ts');
  });

  it('keeps at most 30 frames', () => {
    const frames = Array(50).fill(HERMES_FRAMES).join('\n');
    const error = createHermesError('overflow', 'RangeError', frames);
    expect(createCrashReport(error, CONTEXT).frames).toHaveLength(30);
  });

  it.each([
    ['a message', new Error(`Invalid amount ${TYPED_AMOUNT}`)],
    [
      'a message line that imitates a frame',
      new Error(`Invalid\n    at salary (index.android.bundle:${TYPED_AMOUNT}:1)`),
    ],
    [
      'a message that was replaced after the stack was captured',
      Object.assign(createHermesError(`Invalid\n    at salary (a.js:${TYPED_AMOUNT}:1)`), {
        message: 'Replaced',
      }),
    ],
    ['an error name', createHermesError('failure', `Amount${TYPED_AMOUNT}Error`)],
    [
      'a name that imitates a frame',
      createHermesError('failure', `Error\n    at salary (a.js:${TYPED_AMOUNT}:1)\nError`),
    ],
    [
      'a computed function name',
      createHermesError('failure', 'Error', `    at K${TYPED_AMOUNT} (main.jsbundle:1:2)`),
    ],
    ['a cause', new Error('failure', { cause: TYPED_AMOUNT })],
    ['a thrown string', TYPED_AMOUNT],
    ['a thrown object', { name: TYPED_AMOUNT, stack: `\n    at f (a.js:${TYPED_AMOUNT}:1)` }],
  ])('omits a typed amount in %s', (_name, error) => {
    expect(JSON.stringify(createCrashReport(error, CONTEXT))).not.toContain(TYPED_AMOUNT);
  });

  it('returns the same report for any message and name', () => {
    const text = fc
      .array(fc.oneof(fc.string(), fc.constant('    at leak (index.android.bundle:40000:50)')))
      .map((lines) => lines.join('\n'));
    fc.assert(
      fc.property(text, text, (message, name) => {
        expect(createCrashReport(createHermesError(message, name), CONTEXT)).toEqual({
          errorType: 'TypeError',
          frames: EXPECTED_FRAMES,
          ...CONTEXT,
        });
      }),
      { seed: 1 },
    );
  });
});
