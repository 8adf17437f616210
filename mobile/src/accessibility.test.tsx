import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Pressable, Text, View } from 'react-native';

import {
  advanceFrames,
  openCalculator,
  pressButton,
  typeInto,
} from '../test-support/calculator-screen';
import { listControlViolations } from '../test-support/control-audit';
import { setKeyboardVisible } from '../test-support/device-events';
import { createServicesWithRates } from '../test-support/exchange-rate-fixtures';
import { listUnshrinkablePhrases } from '../test-support/layout-audit';
import { createNewerPack, getRow } from '../test-support/pack-fixtures';
import { renderApp } from '../test-support/render-app';
import { SAMPLE_INPUTS } from '../test-support/sample-inputs';
import { createSavedResult, toStoredValues } from '../test-support/saved-result-fixtures';
import { TOOLS } from './calculators/registry';
import { SETTLE_DELAY_MS } from './hooks/use-settled-announcement';

const LOAN = { toolId: 'personal-loan', inputs: SAMPLE_INPUTS['personal-loan'] };
const SAVED_LOAN = createSavedResult(LOAN.toolId, LOAN.inputs);

/** The parameters of every route but `Calculator`, which has a test per tool. */
const PARAMS_BY_ROUTE = {
  Home: undefined,
  Markets: undefined,
  Saved: undefined,
  Learn: undefined,
  About: undefined,
  Category: { categoryId: 'tax' },
  Schedule: LOAN,
  SavedResult: { savedResultId: SAVED_LOAN.id },
  ExchangeRates: undefined,
  Fuel: undefined,
  Sources: undefined,
  Authority: { authorityId: 'zra' },
  RateChanges: undefined,
  Guide: { guideId: 'reading-a-payslip' },
  TaxCalendar: undefined,
};

/** Opens a route with pins, saved results, exchange rates and a downloaded pack. */
async function openRoute(name, params = PARAMS_BY_ROUTE[name]) {
  const services = createServicesWithRates();
  const pack = createNewerPack((newer) => (getRow(newer, 'fuel-prices', 'diesel').rate = 30));
  services.feed.setReply('/rate-pack/latest', { body: pack });
  services.storage.seedValues({
    pins: ['paye', 'vat'],
    'saved-results/unreadable': {},
    ...toStoredValues([SAVED_LOAN]),
  });
  await renderApp({ services, route: { name, params } });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function listViolations() {
  return [...listControlViolations(), ...listUnshrinkablePhrases()];
}

test('the audit reports each kind of violation', () => {
  render(
    <View style={{ flexDirection: 'row' }}>
      <Pressable aria-label="Save" />
      <Pressable role="button" />
      <Pressable role="radio" aria-label="Flat" />
      <View accessible>
        <Pressable role="button" aria-label="Share" />
      </View>
      <Text>A long label</Text>
    </View>,
  );
  expect(listViolations()).toEqual([
    'undefined "Save" has no role',
    'button "" has no name',
    'radio "Flat" has no checked state',
    'button "Share" is inside an accessible view',
    'A long label',
  ]);
});

describe('each control has a role, a name and its state, and each phrase can wrap', () => {
  it('covers every route of the navigators', async () => {
    await renderApp();
    const routeNames = screen.UNSAFE_root.findAll(({ props }) => props.state?.routeNames).flatMap(
      ({ props }) => props.state.routeNames,
    );
    expect(new Set(routeNames)).toEqual(
      new Set(['Tabs', 'Calculator', ...Object.keys(PARAMS_BY_ROUTE)]),
    );
  });

  it.each(Object.keys(PARAMS_BY_ROUTE))('on %s', async (name) => {
    await openRoute(name);
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(listViolations()).toEqual([]);
  });

  it.each(TOOLS.map(({ id }) => id))('in the calculator %s', async (toolId) => {
    await openCalculator(toolId, SAMPLE_INPUTS[toolId]);
    screen
      .queryAllByRole('button', { name: 'More options', expanded: false })
      .forEach((button) => fireEvent.press(button));
    advanceFrames();
    expect(listViolations()).toEqual([]);
  });

  it.each([
    ['Home', /^Edit/],
    ['Saved', 'Delete it'],
    ['SavedResult', 'Recalculate with current rates'],
    ['ExchangeRates', 'Save'],
    ['ExchangeRates', /currency/i],
  ])('on %s in the sheet of %s', async (name, buttonName) => {
    await openRoute(name);
    pressButton(buttonName);
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
    expect(listViolations()).toEqual([]);
  });

  it('in the bar above the keyboard', async () => {
    await openCalculator(LOAN.toolId, LOAN.inputs);
    await setKeyboardVisible(true);
    const violations = listViolations();
    await setKeyboardVisible(false);
    expect(violations).toEqual([]);
  });
});

test.each([
  ['Calculator', { toolId: 'paye' }, 'Gross monthly pay'],
  ['ExchangeRates', undefined, 'US dollars'],
  ['Fuel', undefined, /^Tank size/],
])('%s announces the error of a field once', async (name, params, label) => {
  await openRoute(name, params);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  typeInto(label, '-', '-5');
  act(() => jest.advanceTimersByTime(2 * SETTLE_DELAY_MS));

  const error = screen.getByRole('alert').props.children;
  expect(announce.mock.calls).toEqual([[expect.stringContaining(error)]]);
});

test('a calculator is read from its header down to its actions', async () => {
  await openCalculator('paye', { grossPay: '40000' });
  const expectedLabels = [
    'Back',
    'Pin to Home',
    'Gross monthly pay',
    'More options',
    'Share',
    'Save',
  ];
  const labels = screen
    .getAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  expect(labels.filter((label) => expectedLabels.includes(label))).toEqual(expectedLabels);
});
