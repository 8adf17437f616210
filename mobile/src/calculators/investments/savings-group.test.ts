import { presentTool, runTool } from '../../../test-support/run-tool';
import { savingsGroupTool } from './savings-group';

const GROUP = { memberSavings: '6000', groupSavings: '90000', fundValue: '123500' };

test('shares the fund by savings and deducts the loan', () => {
  expect(runTool(savingsGroupTool, { ...GROUP, memberLoan: '1000' }).outputs).toEqual({
    payout: '7233.33',
    shareAmount: '8233.33',
    profit: '2233.33',
  });
});

test('shows a negative payout as owing', () => {
  const inputs = { ...GROUP, memberLoan: '9000' };
  expect(runTool(savingsGroupTool, inputs).outputs.payout).toBe('-766.67');
  expect(presentTool(savingsGroupTool, inputs).headline).toMatchObject({
    label: 'You owe the group',
    value: 'K766.67',
  });
});

test('reports a loss when the fund is below the savings', () => {
  expect(runTool(savingsGroupTool, { ...GROUP, fundValue: '81000' })).toMatchObject({
    outputs: { profit: '-600.00' },
    notes: [expect.stringContaining('gets back less')],
  });
});

test("refuses savings above the group's", () => {
  expect(runTool(savingsGroupTool, { ...GROUP, memberSavings: '90000.01' }).errors).toEqual({
    memberSavings: 'Cannot be more than the K90,000 that the whole group saved',
  });
});
