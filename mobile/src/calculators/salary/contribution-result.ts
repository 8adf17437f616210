import { ZERO } from '../../formatting/decimal';
import { asMoney } from '../engine/quantity';
import type { CalculationResult } from '../engine/result';
import { createHighlight, createSummedSection } from '../engine/result-builders';
import type { Contribution } from './payslip';
import { createContributionLine } from './payslip-breakdown';

/** Returns the result of a scheme that an employee and, optionally, an employer pay into. */
export function createContributionResult(
  employee: Contribution,
  employer?: Contribution,
): CalculationResult {
  const employerAmount = asMoney(employer?.amount ?? ZERO);
  const total = asMoney(employee.amount.plus(employerAmount.value));
  const lines = [
    createContributionLine('payslip.youPay', employee),
    ...(employer ? [createContributionLine('payslip.employerPays', employer)] : []),
  ];
  return {
    outputs: {
      employeeContribution: asMoney(employee.amount),
      employerContribution: employerAmount,
      totalContribution: total,
    },
    highlights: employer && [
      createHighlight('payslip.employerPays', employerAmount),
      createHighlight('payslip.monthlyTotal', total),
    ],
    sections: [createSummedSection(lines, 'payslip.monthlyTotal')],
  };
}
