import { presentTool, runTool } from '../../../test-support/run-tool';
import { terminalBenefitsTool } from './terminal-benefits';

test.each([
  [
    { reason: 'redundancy', basicPay: '6000', startDate: '2022-01-01', endDate: '2026-12-31' },
    { severance: '60000.00' },
  ],
  [
    {
      reason: 'medical',
      basicPay: '6000',
      allowances: '1800',
      startDate: '2021-03-15',
      endDate: '2026-12-31',
      leaveDays: '12',
      noticeDays: '30',
    },
    {
      total: '101400.00',
      severance: '90000.00',
      gratuity: '0.00',
      leavePay: '3600.00',
      noticePay: '7800.00',
    },
  ],
  [
    {
      reason: 'resignation',
      basicPay: '6000',
      startDate: '2025-07-01',
      endDate: '2026-12-31',
      hasGratuity: true,
    },
    {
      total: '27000.00',
      severance: '0.00',
      gratuity: '27000.00',
      leavePay: '0.00',
      noticePay: '0.00',
    },
  ],
])('calculates %j', (inputs, expected) => {
  expect(runTool(terminalBenefitsTool, inputs).outputs).toMatchObject(expected);
});

const SERVICE = {
  basicPay: '6000',
  allowances: '1500',
  startDate: '2024-01-01',
  endDate: '2026-06-30',
};

test.each([
  ['redundancy', { severance: '30000.00', gratuity: '0.00' }],
  ['death', { severance: '30000.00', gratuity: '0.00' }],
  ['medical', { severance: '36000.00', gratuity: '0.00' }],
  ['contract-end', { severance: '0.00', gratuity: '45000.00' }],
  ['resignation', { severance: '0.00', gratuity: '0.00' }],
])('pays 30 months of service that end by %s', (reason, expected) => {
  expect(runTool(terminalBenefitsTool, { ...SERVICE, reason }).outputs).toMatchObject(expected);
});

test('gives redundancy pay on full pay in a note', () => {
  expect(runTool(terminalBenefitsTool, SERVICE).notes).toContainEqual(
    expect.stringContaining('K37,500.00'),
  );
});

test('counts service from a leap day', () => {
  expect(
    runTool(terminalBenefitsTool, { ...SERVICE, startDate: '2024-02-29', endDate: '2025-02-27' })
      .outputs.severance,
  ).toBe('12000.00');
});

test('refuses an end date before the start date', () => {
  expect(runTool(terminalBenefitsTool, { ...SERVICE, endDate: '2023-12-31' }).errors).toEqual({
    endDate: 'The last day cannot be before the first day',
  });
});

test('refuses more leave days than days of service', () => {
  expect(
    runTool(terminalBenefitsTool, { ...SERVICE, endDate: '2024-01-10', leaveDays: '11' }).errors,
  ).toEqual({ leaveDays: 'Cannot be more than the 10 days worked' });
});

describe('for five years of service without allowances', () => {
  const inputs = { basicPay: '6000', startDate: '2022-01-01', endDate: '2026-12-31' };

  test('asks for allowances instead of repeating the severance as the figure on full pay', () => {
    expect(runTool(terminalBenefitsTool, inputs).notes).toContainEqual(
      expect.stringContaining('enter any allowances'),
    );
  });

  test('has no severance line at the end of a contract', () => {
    const [{ lines }] = presentTool(terminalBenefitsTool, {
      ...inputs,
      reason: 'contract-end',
    }).sections;
    expect(lines.map(({ label }) => label)).toEqual(['Gratuity']);
  });
});
