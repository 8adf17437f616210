import fc from 'fast-check';

import { runTool } from '../../../test-support/run-tool';
import { PROVIDERS } from './charges';
import { mobileMoneyTool } from './mobile-money';
import { sendWithChargesTool } from './send-with-charges';

test('calculates the reference example', () => {
  const inputs = { provider: 'airtel', cashAmount: '500' };
  expect(runTool(sendWithChargesTool, inputs).outputs).toMatchObject({
    sendAmount: '510.00',
    withdrawalFee: '10.00',
    totalCost: '513.00',
  });
});

test('refuses cash whose amount to send is above the grid', () => {
  expect(runTool(sendWithChargesTool, { cashAmount: '9940.01' }).errors).toEqual({
    cashAmount: 'Above provider limit',
  });
});

test('round-trips with a withdrawal in the mobile money tool', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PROVIDERS),
      fc.integer({ min: 1, max: 9940 }),
      (provider, kwacha) => {
        const withdrawal = runTool(mobileMoneyTool, {
          provider,
          transactionType: 'withdraw',
          amount: String(kwacha),
        });
        expect(
          runTool(sendWithChargesTool, { provider, cashAmount: String(kwacha) }).outputs.sendAmount,
        ).toBe(withdrawal.outputs.totalCost);
      },
    ),
    { seed: 1 },
  );
});
