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
