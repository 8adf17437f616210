import { presentTool, runTool } from '../../../test-support/run-tool';
import { personalLoanTool } from './personal-loan';

test.each([
  [{ principal: '12000', annualRate: '0', monthCount: '12' }, { instalment: '1000.00' }],
  [{ principal: '25000', annualRate: '1.99', monthCount: '36' }, { instalment: '715.96' }],
  [
    { principal: '1000', annualRate: '0', monthCount: '3' },
    {
      instalment: '333.33',
      finalInstalment: '333.34',
      totalInterest: '0.00',
      totalRepayment: '1000.00',
      annualPercentageRate: '0.00',
    },
  ],
  [
    { principal: '100000', annualRate: '28', monthCount: '60' },
    {
      instalment: '3113.58',
      finalInstalment: '3113.91',
      totalInterest: '86815.13',
      totalRepayment: '186815.13',
      annualPercentageRate: '28.00',
    },
  ],
  [
    { principal: '1200', annualRate: '12', monthCount: '12', method: 'flat' },
    {
      instalment: '112.00',
      finalInstalment: '112.00',
      totalInterest: '144.00',
      totalRepayment: '1344.00',
      annualPercentageRate: '21.46',
    },
  ],
])('calculates %j', (inputs, expected) => {
  expect(runTool(personalLoanTool, inputs).outputs).toMatchObject(expected);
});

test('ends the schedule when the balance is 0', () => {
  expect(
    runTool(personalLoanTool, { principal: '100', annualRate: '0', monthCount: '360' }).notes[0],
  ).toMatch('cleared in month 358 with a last payment of K0.04');
});

test('explains the last payment of a loan whose instalment covers only interest', () => {
  expect(
    runTool(personalLoanTool, { principal: '10000', annualRate: '60', monthCount: '360' }).notes[0],
  ).toMatch(/covers only the interest.*K10,500\.00/);
});

test('rounds an exact half ngwee up when the monthly rate recurs', () => {
  expect(
    runTool(personalLoanTool, { principal: '600.60', annualRate: '10', monthCount: '1' }).outputs
      .instalment,
  ).toBe('605.61');
});

test('counts an upfront fee in the true rate but not in the repayment', () => {
  expect(
    runTool(personalLoanTool, {
      principal: '1000',
      annualRate: '0',
      monthCount: '1',
      upfrontFee: '200',
    }).outputs,
  ).toMatchObject({ totalRepayment: '1000.00', annualPercentageRate: '300.00' });
});

test('notes what the other method would cost', () => {
  expect(
    runTool(personalLoanTool, { principal: '1200', annualRate: '12', monthCount: '12' }).notes,
  ).toContainEqual(expect.stringContaining('K144.00'));
});

test('refuses a fee that is not below the principal', () => {
  expect(
    runTool(personalLoanTool, {
      principal: '500',
      annualRate: '10',
      monthCount: '6',
      upfrontFee: '500',
    }).errors,
  ).toEqual({ upfrontFee: 'Fees must be less than the amount borrowed' });
});

test('shows how a flat-rate instalment is worked out', () => {
  const inputs = { principal: '1200', annualRate: '12', monthCount: '12', method: 'flat' };
  const { lines } = presentTool(personalLoanTool, inputs).sections[1];
  expect(lines.map(({ working, value }) => `${working} = ${value}`)).toEqual([
    'K1,200 × 12% × 12 months ÷ 12 = K144.00',
    'K1,200 + K144 = K1,344.00',
    'K1,344 ÷ 12 months = K112.00',
  ]);
});
