import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceFrames,
  chooseOption,
  getInput,
  openCalculator,
  pressButton,
  queryResultCard,
  typeInto,
} from '../../../test-support/calculator-screen';
import { createFakeServices } from '../../../test-support/fake-services';
import { SAMPLE_INPUTS } from '../../../test-support/sample-inputs';
import { TOOLS } from '../../calculators/registry';
import { THEMES } from '../../design-system';

describe('acceptance checks', () => {
  test('1: PAYE shows the top band and take-home pay on a fresh install, offline', async () => {
    await openCalculator('paye');

    typeInto('Gross monthly pay', '40000');
    advanceFrames();

    const topBand = 'K3,000 × 39.5% = K1,185.00';
    expect(screen.getByLabelText(topBand)).toHaveTextContent(topBand);
    expect(queryResultCard()).toHaveTextContent(/Take-home payK25,237\.20/);
  });

  test('2: a VAT-inclusive amount splits into net and VAT', async () => {
    await openCalculator('vat');

    chooseOption('Includes VAT');
    typeInto('Amount', '1,165');

    expect(queryResultCard()).toHaveTextContent(/VAT at 16\.5%K165\.00Net, before VATK1,000\.00/);
  });

  test('3: a cleared principal shows "Required" and no result', async () => {
    await openCalculator('personal-loan', SAMPLE_INPUTS['personal-loan']);

    typeInto('Amount borrowed', '');

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
    expect(queryResultCard()).toBeNull();
    expect(screen.queryByText('What the loan costs')).toBeNull();
  });

  test('4: a loan at 0% divides evenly', async () => {
    await openCalculator('personal-loan');

    typeInto('Amount borrowed', '12000');
    typeInto('Interest a year', '0');
    typeInto('Term', '12');

    expect(queryResultCard()).toHaveTextContent(/Monthly instalmentK1,000\.00/);
  });

  test('12: an amount above the fee grid shows "Above provider limit"', async () => {
    await openCalculator('mobile-money');

    typeInto('Amount', '900000');

    expect(screen.getByRole('alert')).toHaveTextContent('Above provider limit');
    expect(queryResultCard()).toBeNull();
  });
});

test.each(TOOLS.map(({ id }) => id))('%s renders its result', async (toolId) => {
  await openCalculator(toolId, SAMPLE_INPUTS[toolId]);

  expect(queryResultCard()).toHaveTextContent(/\d/);
  expect(screen.queryByText(/undefined|NaN|\{\{/)).toBeNull();
});

test('a headline that is a warning is not drawn in the success colour', async () => {
  await openCalculator('payslip-check', SAMPLE_INPUTS['payslip-check']);

  expect(screen.getByText('2 lines differ')).toHaveStyle({ color: THEMES.light.colors.warning });
});

describe('sources', () => {
  test('a source opens in the in-app browser', async () => {
    const { browser } = await openCalculator('vat', undefined, createFakeServices());

    fireEvent.press(screen.getByRole('link', { name: /Zambia Revenue Authority/ }));

    expect(browser.openedUrls).toEqual([expect.stringMatching(/^https:\/\/.*zra\.org\.zm/)]);
  });

  test('offline, a source says "Open when online" and does not open', async () => {
    const { browser } = await openCalculator('vat');
    const source = screen.getByRole('link', { name: /Zambia Revenue Authority/ });

    fireEvent.press(source);

    expect(source).toHaveTextContent(/Open when online/);
    expect(browser.openedUrls).toEqual([]);
  });

  test('the offline label goes when the connection returns', async () => {
    const { network } = await openCalculator('vat');

    await act(async () => network.setOnline(true));

    expect(screen.getByRole('link')).not.toHaveTextContent(/Open when online/);
  });

  test('a tool with no official rate says so and links its guide', async () => {
    await openCalculator('personal-loan');

    expect(screen.getByText(/No official rate is used/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Flat or reducing/ })).toBeOnTheScreen();
  });
});

test('the next tool opens with the latest result filled in', async () => {
  await openCalculator('paye', { grossPay: '10000' });
  typeInto('Gross monthly pay', '40000');
  advanceFrames();

  pressButton(/See how much you could borrow/);

  expect(getInput('Monthly take-home pay')).toHaveDisplayValue('25,237.20');
});

test('an unknown tool offers the way to Home', async () => {
  await openCalculator('retired-tool');
  expect(screen.getByText('This calculator is not available')).toBeOnTheScreen();

  pressButton('See all tools');

  expect(screen.getByText('All tools')).toBeOnTheScreen();
});
