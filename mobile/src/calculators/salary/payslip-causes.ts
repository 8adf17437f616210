import { formatDate, getYear } from '../../formatting/dates';
import { Decimal } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { TableId } from '../../rate-pack/table-catalog';
import { calculateBandTax } from '../common/bands';
import { asKwacha } from '../engine/quantity';
import type { Note } from '../engine/result';
import { createInfoNote, createWarningNote } from '../engine/result-builders';
import { calculateContribution, type Payslip } from './payslip';

/** Payroll systems round differently, so a difference up to this amount is not a mismatch. */
export const TOLERANCE = new Decimal('0.05');

export function isMismatch(stated: Decimal, expected: Decimal): boolean {
  return stated.minus(expected).absoluteValue().greaterThan(TOLERANCE);
}

/** A known payroll mistake, and the figure that it would put on the payslip. */
interface Cause {
  amount: Decimal;
  note: Note;
}

function explainWithCauses(stated: Decimal, causes: Cause[]): Note[] {
  const cause = causes.find(({ amount }) => !isMismatch(stated, amount));
  return cause ? [cause.note] : [];
}

/** Returns a reader for each earlier revision of a table, newest first. */
function listEarlierReaders(tableId: TableId, rates: RateReader): RateReader[] {
  const earlierRevisions = rates.listRevisions(tableId).slice(0, -1).reverse();
  return earlierRevisions.map(({ asOf }) => rates.withoutRecording().withDate(asOf));
}

export function explainPaye(
  stated: Decimal,
  { grossPay, napsa }: Payslip,
  rates: RateReader,
): Note[] {
  const causes = [
    {
      amount: calculateBandTax(rates.getScale('paye'), grossPay.minus(napsa.amount)).tax,
      note: createWarningNote('payslip-check.causes.napsaBeforePaye'),
    },
    ...listEarlierReaders('paye', rates).map((earlier) => ({
      amount: calculateBandTax(earlier.getScale('paye'), grossPay).tax,
      note: createWarningNote('payslip-check.causes.earlierBands', {
        date: formatDate(earlier.date),
      }),
    })),
  ];
  return [...explainWithCauses(stated, causes), createInfoNote('payslip-check.unevenPay')];
}

export function explainNapsa(
  stated: Decimal,
  { grossPay, napsa, nhima }: Payslip,
  rates: RateReader,
): Note[] {
  const uncapped = calculateContribution(grossPay, napsa.rate).amount;
  const isAboveCeiling =
    stated.greaterThan(napsa.amount) && stated.lessThanOrEqualTo(uncapped.plus(TOLERANCE));
  if (isAboveCeiling) {
    // Only the pack's latest ceiling can have a successor that the pack lacks.
    const isLatestCeiling = rates.getTable('napsa-ceiling').asOf <= rates.date;
    const values = { ceiling: asKwacha(napsa.base) };
    return [
      isLatestCeiling
        ? createInfoNote('payslip-check.causes.newerCeiling', values)
        : createWarningNote('payslip-check.causes.aboveCeiling', values),
    ];
  }
  const causes = [
    ...listEarlierReaders('napsa-ceiling', rates).map((earlier) => {
      const ceiling = earlier.getFigure('napsa-ceiling');
      return {
        amount: calculateContribution(Decimal.min(grossPay, ceiling), napsa.rate).amount,
        note: createWarningNote('payslip-check.causes.earlierCeiling', {
          year: getYear(earlier.date),
          ceiling: asKwacha(ceiling),
        }),
      };
    }),
    {
      amount: calculateContribution(nhima.base, napsa.rate).amount,
      note: createWarningNote('payslip-check.causes.napsaOnBasic'),
    },
  ];
  return explainWithCauses(stated, causes);
}

export function explainNhima(stated: Decimal, { grossPay, nhima }: Payslip): Note[] {
  const amount = calculateContribution(grossPay, nhima.rate).amount;
  return explainWithCauses(stated, [
    { amount, note: createWarningNote('payslip-check.causes.nhimaOnGross') },
  ]);
}
