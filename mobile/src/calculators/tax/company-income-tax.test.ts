import { runTool } from '../../../test-support/run-tool';
import { companyIncomeTaxTool } from './company-income-tax';

test('calculates the reference example', () => {
  const inputs = { sector: 'standard', profit: '100000', turnover: '10000000' };
  expect(runTool(companyIncomeTaxTool, inputs).outputs).toMatchObject({
    taxPayable: '100000.00',
    incomeTax: '30000.00',
  });
});

test('charges income tax when it is above the minimum tax', () => {
  expect(
    runTool(companyIncomeTaxTool, { sector: 'telecoms', profit: '1000000', turnover: '10000000' })
      .outputs.taxPayable,
  ).toBe('350000.00');
});

test('gives a result on a date before the first Turnover Tax limit', () => {
  const { outputs } = runTool(companyIncomeTaxTool, { profit: '100000' }, { today: '2025-12-31' });
  expect(outputs.taxPayable).toBe('30000.00');
});
