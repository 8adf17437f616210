import { fireEvent, screen } from '@testing-library/react-native';

import {
  blurInput,
  chooseOption,
  getInput,
  openCalculator,
  pressButton,
  queryResultCard,
  typeInto,
} from '../../../test-support/calculator-screen';

const GROSS_PAY = 'Gross monthly pay';

describe('number fields', () => {
  test('typed text stays as it is while the field has focus', async () => {
    await openCalculator('vat');

    typeInto('Amount', '12', '12.');

    expect(getInput('Amount')).toHaveDisplayValue('12.');
    expect(queryResultCard()).toHaveTextContent(/K12\.00/);
  });

  test('the parsed amount shows on blur, and stays on the next focus', async () => {
    await openCalculator('vat');
    typeInto('Amount', '1250,5');

    blurInput('Amount');
    typeInto('Amount');

    expect(getInput('Amount')).toHaveDisplayValue('1,250.50');
  });

  test('backspace on a grouped amount does not turn its comma into a decimal mark', async () => {
    await openCalculator('vat', { amount: '40000' });

    typeInto('Amount', '40,00');

    expect(getInput('Amount')).toHaveDisplayValue('40,00');
    expect(queryResultCard()).toHaveTextContent(/K4,000\.00/);
  });

  test('amounts and rates have a decimal keypad, and whole numbers a digit keypad', async () => {
    await openCalculator('personal-loan');

    const labels = ['Amount borrowed', 'Interest a year', 'Term'];
    const inputModes = labels.map((label) => getInput(label).props.inputMode);

    expect(inputModes).toEqual(['decimal', 'decimal', 'numeric']);
  });
});

describe('errors', () => {
  test('before any input the card says what to enter, with no error', async () => {
    await openCalculator('paye');

    expect(screen.getByTestId('status-card')).toHaveTextContent(/Enter your gross pay/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('"Required" appears once an empty field is left', async () => {
    await openCalculator('paye');
    typeInto(GROSS_PAY);
    expect(screen.queryByRole('alert')).toBeNull();

    blurInput(GROSS_PAY);

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
  });

  test('a half-typed number turns red only when the field is left', async () => {
    await openCalculator('paye');
    typeInto(GROSS_PAY, '1,250,0');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(queryResultCard()).toBeNull();

    blurInput(GROSS_PAY);

    expect(screen.getByRole('alert')).toHaveTextContent(/comma or space/);
  });
});

describe('defaults', () => {
  test('an untouched field shows its default and follows other inputs', async () => {
    await openCalculator('treasury-bills', { tenor: '91' });
    expect(getInput(/^Yield/)).toHaveDisplayValue('8.5');

    pressButton(/91 days/);
    chooseOption(/364 days/);

    expect(getInput(/^Yield/)).toHaveDisplayValue('10');
  });

  test('a cleared optional field shows its default as a placeholder', async () => {
    await openCalculator('treasury-bills', { tenor: '91' });

    typeInto(/^Yield/, '');

    expect(getInput(/^Yield/)).toHaveDisplayValue('');
    expect(getInput(/^Yield/)).toHaveProp('placeholder', '8.5');
  });

  test('a default that mirrors another field is a placeholder', async () => {
    await openCalculator('paye');
    pressButton('More options');

    typeInto(GROSS_PAY, '12000');

    expect(getInput('Basic monthly pay')).toHaveDisplayValue('');
    expect(getInput('Basic monthly pay')).toHaveProp('placeholder', '12,000');
  });
});

describe('More options', () => {
  test('it starts closed', async () => {
    await openCalculator('paye', { grossPay: '12000' });

    expect(screen.getByRole('button', { name: 'More options' })).toBeCollapsed();
    expect(screen.queryByLabelText('Basic monthly pay')).toBeNull();
  });

  test('it starts open when one of its fields is prefilled', async () => {
    await openCalculator('paye', { basicPay: '9000' });

    expect(getInput('Basic monthly pay')).toHaveDisplayValue('9,000');
  });

  test('closed, it keeps its values and counts them', async () => {
    await openCalculator('paye', { grossPay: '40000', otherDeductions: '1000' });

    pressButton('More options');

    expect(screen.getByText('1 changed')).toBeOnTheScreen();
    expect(queryResultCard()).toHaveTextContent(/K24,237\.20/);
  });

  test('it opens when one of its fields has an error', async () => {
    await openCalculator('paye', { grossPay: '12000', basicPay: '9000' });
    pressButton('More options');

    typeInto(GROSS_PAY, '8000');
    blurInput(GROSS_PAY);

    expect(screen.getByRole('button', { name: 'More options' })).toBeExpanded();
    expect(screen.getByRole('alert')).toHaveTextContent(/gross/);
  });

  test('it stays closed while a number that conflicts with it is half typed', async () => {
    await openCalculator('paye', { grossPay: '12000', basicPay: '9000' });
    pressButton('More options');

    typeInto(GROSS_PAY, '1', '15', '150', '1500', '15000');

    expect(screen.getByRole('button', { name: 'More options' })).toBeCollapsed();
  });
});

describe('dates', () => {
  test('a picked date selects the rates of that day', async () => {
    await openCalculator('vat', { amount: '1000' });
    pressButton('More options');

    pressButton('Invoice date, 11 Jan 2027');
    fireEvent.changeText(screen.getByTestId('date-picker'), '2026-12-31');

    expect(queryResultCard()).toHaveTextContent(/VAT at 16%K160\.00/);
    expect(screen.queryByTestId('date-picker')).toBeNull();
  });

  test('a date can be reset to its default', async () => {
    await openCalculator('vat', { amount: '1000', invoiceDate: '2026-12-31' });

    pressButton('Reset Invoice date');

    expect(screen.getByRole('button', { name: 'Invoice date, 11 Jan 2027' })).toBeOnTheScreen();
    expect(queryResultCard()).toHaveTextContent(/K165\.00/);
  });
});

test('a switch changes the result', async () => {
  await openCalculator('paye', { grossPay: '40000' });

  fireEvent.press(screen.getByRole('switch', { name: 'Include NAPSA and NHIMA' }));

  expect(queryResultCard()).toHaveTextContent(/K27,499\.00/);
});

describe('presets', () => {
  test('a preset fills its fields, also the one being edited', async () => {
    await openCalculator('microloan');
    typeInto('Term', '3');

    chooseOption('14 days · 14%');

    expect(getInput('Term')).toHaveDisplayValue('14');
    expect(screen.getByRole('radio', { name: '14 days · 14%' })).toBeChecked();
  });

  test('editing a field deselects its preset', async () => {
    await openCalculator('microloan');
    chooseOption('14 days · 14%');

    typeInto('Term', '15');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});
