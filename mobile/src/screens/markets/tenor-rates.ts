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
  return TABLE_CATALOG[tableId].keys.flatMap((tenor) => {
    const auction = rates.findDatedRate(tableId, tenor);
    if (!auction) {
      return [];
    }
    return {
      tenor,
      label: rates.findRow(tableId, tenor)?.label ?? tenor,
      rate: formatPercent(auction.rate.times(100), 2, 4),
      value: auction.rate.toNumber(),
      asOf: auction.date,
    };
  });
}
