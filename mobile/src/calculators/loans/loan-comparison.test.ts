import { presentTool, runTool } from '../../../test-support/run-tool';
import { loanComparisonTool } from './loan-comparison';

const OFFERS = {
  principal: '20000',
  annualRateA: '30',
  monthCountA: '24',
  annualRateB: '18',
  monthCountB: '24',
  methodB: 'flat',
};

test('calculates the reference example', () => {
  expect(runTool(loanComparisonTool, OFFERS).outputs).toMatchObject({
    costDifference: '-361.86',
    totalCostA: '6838.14',
    totalCostB: '7200.00',
  });
});

test('names the cheaper offer', () => {
  expect(presentTool(loanComparisonTool, OFFERS).headline.caption).toBe(
    'Offer A costs K361.86 less',
  );
});

test('says when the lower rate costs more kwacha', () => {
  expect(
    runTool(loanComparisonTool, { ...OFFERS, monthCountB: '60', methodB: 'reducing' }).notes[0],
  ).toMatch('Offer B has the lower true rate');
});

test('names the offer whose fee is not below the principal', () => {
  expect(
    Object.keys(runTool(loanComparisonTool, { ...OFFERS, upfrontFeeB: '20000' }).errors),
  ).toEqual(['upfrontFeeB']);
});

test('says when the offer with the lower quoted rate costs more', () => {
  expect(runTool(loanComparisonTool, OFFERS).notes).toEqual([
    expect.stringContaining('Offer B quotes the lower rate'),
  ]);
});
