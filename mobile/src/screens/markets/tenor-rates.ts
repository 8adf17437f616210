import { Decimal } from '../../formatting/decimal';
import { formatPercent } from '../../formatting/numbers';
import type { RateReader } from '../../rate-pack/rate-reader';
import { TABLE_CATALOG } from '../../rate-pack/table-catalog';

export interface TenorRate {
  tenor: string;
  label: string;
  rate: string;
  /** `rate` as a fraction. */
  value: number;
  /** The figure's own date, which can be older than its table's. */
  asOf: string;
}

/** Returns the rates of the tenors that the calculators offer, shortest first. */
export function listTenorRates(
  rates: RateReader,
  tableId: 'treasury-bill-yields' | 'bond-coupons' | 'bond-yields',
): TenorRate[] {
  const revision = rates.getRevision(tableId);
  return TABLE_CATALOG[tableId].keys.flatMap((tenor) => {
    const row = rates.findRow(tableId, tenor);
    if (!row) {
      return [];
    }
    return {
      tenor,
      label: row.label ?? tenor,
      rate: formatPercent(new Decimal(row.rate).times(100), 2, 4),
      value: row.rate,
      asOf: row.asOf ?? revision.asOf,
    };
  });
}
