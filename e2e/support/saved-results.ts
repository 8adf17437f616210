import { createSavedResult, toStoredValues } from '../../mobile/test-support/saved-result-fixtures';

/** Returns the stored values of PAYE results labelled "Payslip 1" to "Payslip `resultCount`". */
export function createNumberedSavedResults(resultCount: number): Record<string, unknown> {
  return toStoredValues(
    Array.from({ length: resultCount }, (_, index) =>
      createSavedResult(
        'paye',
        { grossPay: String(8000 + 25 * index) },
        { id: `payslip-${index + 1}`, label: `Payslip ${index + 1}` },
      ),
    ),
  );
}
