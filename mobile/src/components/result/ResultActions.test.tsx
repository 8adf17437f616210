import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  getInput,
  openCalculator,
  pressButton,
  typeInto,
} from '../../../test-support/calculator-screen';

const LABEL = 'Label (optional)';

function listSavedResults({ storage }) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('saved-results/'))
    .map(([, text]) => JSON.parse(text).value);
}

async function openSaveSheet() {
  const services = await openCalculator('paye');
  typeInto('Gross monthly pay', '40000');
  pressButton('Save');
  typeInto(LABEL, 'March payslip');
  return services;
}

function confirmSave() {
  return act(async () => pressButton('Save result'));
}

test('Share and Save are disabled without a result', async () => {
  await openCalculator('paye');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Share sends the result of the latest keystroke', async () => {
  const { share } = await openCalculator('paye');
  typeInto('Gross monthly pay', '4000', '40000');

  pressButton('Share');

  expect(share.sharedTexts).toEqual([expect.stringContaining('Take-home pay: K25,237.20')]);
});

test('a share sheet that fails to open is reported', async () => {
  const { share } = await openCalculator('paye', { grossPay: '40000' });
  share.shareText = () => Promise.reject(new Error('No activity found'));

  pressButton('Share');

  expect(await screen.findByText(/Sharing did not open/)).toBeOnTheScreen();
});

test('Save stores the label, the result and only the touched fields', async () => {
  const services = await openSaveSheet();

  await confirmSave();

  const [savedResult] = listSavedResults(services);
  expect(savedResult.label).toBe('March payslip');
  expect(savedResult.inputs).toEqual({ grossPay: '40000' });
  expect(savedResult.outputs.headline.value).toBe('K25,237.20');
});

test('the toast after a save leads to the saved result', async () => {
  await openSaveSheet();
  await confirmSave();
  expect(await screen.findByText('Result saved')).toBeOnTheScreen();

  pressButton('View');

  expect(await screen.findByText('March payslip')).toBeOnTheScreen();
});

test('two presses during one write save once', async () => {
  const services = await openSaveSheet();

  await act(async () => {
    pressButton('Save result');
    fireEvent(getInput(LABEL), 'submitEditing');
  });

  expect(listSavedResults(services)).toHaveLength(1);
});

test.each([
  ['is full', (storage) => storage.exhaustCapacity(), /no room left/],
  ['fails', (storage) => storage.failOperations('write'), /Not saved.*Try again/],
])(
  'when storage %s, the sheet says so and keeps the label',
  async (_name, breakStorage, message) => {
    const { storage } = await openSaveSheet();
    breakStorage(storage);

    await confirmSave();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getInput(LABEL)).toHaveDisplayValue('March payslip');
    expect(screen.queryByText('Result saved')).toBeNull();
  },
);

test('a failed save can be retried', async () => {
  const services = await openSaveSheet();
  services.storage.failOperations('write');
  await confirmSave();
  services.storage.intercept = null;

  await confirmSave();

  expect(listSavedResults(services)).toMatchObject([{ label: 'March payslip' }]);
});

test('closing the sheet keeps the typed label', async () => {
  await openSaveSheet();

  pressButton('Close');
  pressButton('Save');

  expect(getInput(LABEL)).toHaveDisplayValue('March payslip');
});

test('the label states its limit, and counts down near it', async () => {
  await openSaveSheet();
  expect(screen.getByText(/Up to 60 characters/)).toBeOnTheScreen();

  typeInto(LABEL, 'x'.repeat(59));

  expect(screen.getByText('1 character left')).toBeOnTheScreen();
  expect(getInput(LABEL)).toHaveProp('maxLength', 60);
});
