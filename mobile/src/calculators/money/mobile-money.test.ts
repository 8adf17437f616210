import { runTool } from '../../../test-support/run-tool';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';
import { PROVIDERS } from './charges';
import { mobileMoneyTool } from './mobile-money';

test.each([
  [
    { provider: 'airtel', transactionType: 'same-network', amount: '1000' },
    { totalCharges: '3.00' },
  ],
  [
    { provider: 'mtn', transactionType: 'other-network', amount: '150.50' },
    {
      totalCharges: '5.40',
      fee: '5.00',
      levy: '0.40',
      totalCost: '155.90',
      receivedAmount: '150.50',
    },
  ],
])('calculates %j', (inputs, expected) => {
  expect(runTool(mobileMoneyTool, inputs).outputs).toMatchObject(expected);
});

test.each([
  ['150', '0.32'],
  ['150.01', '0.40'],
  ['300', '0.40'],
  ['300.01', '0.80'],
  ['500', '0.80'],
  ['500.01', '2.00'],
  ['1000', '2.00'],
  ['1000.01', '4.00'],
  ['3000', '4.00'],
  ['3000.01', '7.50'],
  ['5000', '7.50'],
  ['5000.01', '8.00'],
  ['10000', '8.00'],
])('levies a transfer of %s at %s', (amount, expected) => {
  expect(runTool(mobileMoneyTool, { amount }).outputs.levy).toBe(expected);
});

test('charges no levy on a withdrawal', () => {
  expect(
    runTool(mobileMoneyTool, { transactionType: 'withdraw', amount: '1000' }).outputs,
  ).toMatchObject({ fee: '20.00', levy: '0.00' });
});

test('refuses an amount above the grid', () => {
  expect(
    runTool(mobileMoneyTool, { provider: 'mtn', transactionType: 'withdraw', amount: '10000.01' })
      .errors,
  ).toEqual({ amount: 'Above provider limit' });
});

test('asks for the fee where the pack has no grid', () => {
  expect(
    runTool(mobileMoneyTool, { transactionType: 'other-network', amount: '200' }).errors
      .operatorFee,
  ).toMatch('We do not have this fee for Airtel Money');
});

test('adds the levy to a typed fee', () => {
  expect(
    runTool(mobileMoneyTool, { transactionType: 'other-network', amount: '200', operatorFee: '6' })
      .outputs.totalCharges,
  ).toBe('6.40');
});

test('says that the fee is unknown before an amount is typed', () => {
  const { errors } = runTool(mobileMoneyTool, { transactionType: 'other-network' });
  expect(errors.operatorFee).toContain('We do not have this fee for Airtel Money');
});

test.each(PROVIDERS)('charges each %s fee at both edges of its row', (provider) => {
  const { rows } = BUNDLED_PACK.tables[`mobile-money-${provider}`];
  const fees = rows.map(({ key, from, to }) =>
    [`${from}.01`, `${to}`].map(
      (amount) => runTool(mobileMoneyTool, { provider, transactionType: key, amount }).outputs.fee,
    ),
  );
  expect(fees).toEqual(rows.map(({ fixed }) => [fixed.toFixed(2), fixed.toFixed(2)]));
});
