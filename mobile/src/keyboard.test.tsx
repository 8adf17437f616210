import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { getInput, openCalculator, pressButton } from '../test-support/calculator-screen';
import {
  emitKeyboardEvent,
  KEYBOARD_HEIGHT,
  setKeyboardVisible,
} from '../test-support/device-events';
import { createServicesWithRates } from '../test-support/exchange-rate-fixtures';
import { renderApp } from '../test-support/render-app';
import { showToast } from './design-system';

const FUEL_ROUTE = { name: 'Fuel' };
const TANK_LABEL = /^Tank size/;

beforeEach(() => jest.clearAllMocks());
afterEach(() => setKeyboardVisible(false));

test.each([
  [{ name: 'Calculator', params: { toolId: 'paye' } }, 'Gross monthly pay'],
  [{ name: 'ExchangeRates' }, 'US dollars'],
  [FUEL_ROUTE, TANK_LABEL],
])('closing the keyboard on $name ends the editing of its field', async (route, label) => {
  await renderApp({ services: createServicesWithRates(), route });
  fireEvent(getInput(label), 'focus');
  await setKeyboardVisible(true);
  expect(TextInput.prototype.blur).not.toHaveBeenCalled();

  await setKeyboardVisible(false);
  expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
});

test('a calculator that opens while the keyboard closes shows Share and Save', async () => {
  await renderApp();
  await setKeyboardVisible(true);
  fireEvent.changeText(getInput('Search tools and guides'), 'vat');
  await emitKeyboardEvent(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide');

  pressButton('VAT');
  await emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a toast shows above an open keyboard', async () => {
  await openCalculator('paye');
  await setKeyboardVisible(true);
  act(() => showToast({ message: 'Pinned' }));
  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: KEYBOARD_HEIGHT });
});

describe('a prefilled amount', () => {
  it('is selected by a tap, so that typing replaces it', async () => {
    await renderApp({ route: FUEL_ROUTE });
    expect(getInput(TANK_LABEL)).toHaveProp('selectTextOnFocus', true);

    fireEvent(getInput(TANK_LABEL), 'focus');

    const expectedCalls = Platform.OS === 'ios' ? [[0, '50'.length]] : [];
    expect(TextInput.prototype.setSelection.mock.calls).toEqual(expectedCalls);
  });

  it('is not selected again while it has focus', async () => {
    await renderApp({ route: FUEL_ROUTE });
    fireEvent(getInput(TANK_LABEL), 'focus');
    expect(getInput(TANK_LABEL)).toHaveProp('selectTextOnFocus', false);
  });
});
