import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  advanceFrames,
  openCalculator,
  pressButton,
  typeInto,
} from '../../../test-support/calculator-screen';
import { setKeyboardVisible } from '../../../test-support/device-events';
import { SAMPLE_INPUTS } from '../../../test-support/sample-inputs';
import { Text } from '../../design-system';
import { SETTLE_DELAY_MS } from '../../hooks/use-settled-announcement';

jest.mock('../../design-system/Text', () => {
  const textModule = jest.requireActual('../../design-system/Text');
  const { memo } = jest.requireActual('react');
  return { ...textModule, Text: memo(jest.fn(textModule.Text.type)) };
});

/** Returns the text of each `Text` render that `action` causes. */
function recordRenderedTexts(action) {
  Text.type.mockClear();
  action();
  advanceFrames();
  return Text.type.mock.calls.map(([{ children }]) => children);
}

afterEach(async () => {
  await setKeyboardVisible(false);
});

describe('renders', () => {
  test('the card changes with the keystroke, and the breakdown after that frame', async () => {
    await openCalculator('paye', { grossPay: '10000' });

    typeInto('Gross monthly pay', '40000');
    expect(screen.getByTestId('result-card')).toHaveTextContent(/K25,237\.20/);
    expect(screen.queryByText('K3,000 × 39.5%')).toBeNull();

    advanceFrames();
    expect(screen.getByText('K3,000 × 39.5%')).toBeOnTheScreen();
  });

  test.each([
    {
      toolId: 'paye',
      label: 'Gross monthly pay',
      texts: ['41000', '42000'],
      headline: 'K26,427.20',
      unchangedTexts: ['PAYE and take-home pay', 'Include NAPSA and NHIMA', 'K5,100 × 0%'],
    },
    {
      toolId: 'personal-loan',
      label: 'Amount borrowed',
      texts: ['150000', '200000'],
      headline: 'K6,227.16',
      unchangedTexts: [
        'Personal loan',
        'Interest a year',
        'Term',
        'Flat rate',
        'See all 60 payments',
      ],
    },
  ])('a keystroke in $toolId renders only its field and the result', async (testCase) => {
    const { toolId, label, texts, headline, unchangedTexts } = testCase;
    await openCalculator(toolId, SAMPLE_INPUTS[toolId]);
    typeInto(label, texts[0]);
    advanceFrames();
    const staticTexts = [...unchangedTexts, 'K', 'More options', 'Sources', 'Share', 'Save'];
    staticTexts.forEach((text) => screen.getAllByText(text, { includeHiddenElements: true }));

    const renderedTexts = recordRenderedTexts(() => typeInto(label, texts[1]));

    expect(renderedTexts).toContain(headline);
    expect(renderedTexts.filter((text) => staticTexts.includes(text))).toEqual([]);
  });
});

describe('the bar above the keyboard', () => {
  test('it replaces Share and Save, and follows the headline', async () => {
    await openCalculator('paye');
    await setKeyboardVisible(true);

    typeInto('Gross monthly pay', '40000');

    expect(screen.getByTestId('keyboard-bar')).toHaveTextContent(/Take-home payK25,237\.20/);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('Done closes the keyboard', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await openCalculator('paye');
    await setKeyboardVisible(true);

    pressButton('Done');

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('Next is offered on every field but the last', async () => {
    await openCalculator('personal-loan');
    await setKeyboardVisible(true);

    typeInto('Interest a year');
    expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();

    typeInto('Term');
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });
});

test('a result is announced once, after the typing has settled', async () => {
  await openCalculator('paye');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  for (const text of ['4', '40', '400', '4000', '40000']) {
    typeInto('Gross monthly pay', text);
    act(() => jest.advanceTimersByTime(SETTLE_DELAY_MS / 2));
  }
  act(() => jest.advanceTimersByTime(2 * SETTLE_DELAY_MS));

  expect(announce.mock.calls).toEqual([['Take-home pay: K25,237.20']]);
});
