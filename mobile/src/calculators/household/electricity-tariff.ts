import { type Decimal, roundMoney, sumDecimals, ZERO } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { Scale } from '../../rate-pack/revisions';
import type { TableId } from '../../rate-pack/table-catalog';
import { type AddedTax, addTax, extractTax } from '../common/added-tax';
import { sliceScale } from '../common/bands';

export const CUSTOMER_CATEGORIES = ['residential', 'commercial', 'social'] as const;
export const MAXIMUM_UNITS = 10_000_000;

type CustomerCategory = (typeof CUSTOMER_CATEGORIES)[number];

export interface Tariff {
  /** Kwacha per kWh before tax, by the kWh bought in the calendar month. */
  tiers: Scale;
  /** Paid with the month's first purchase, and taxed like energy. */
  fixedCharge: Decimal;
  exciseRate: Decimal;
  vatRate: Decimal;
}

interface TierPurchase {
  units: Decimal;
  price: Decimal;
  charge: Decimal;
}

/** One token. `vat.gross` is what the customer pays. */
export interface Purchase {
  tiers: TierPurchase[];
  units: Decimal;
  energyCharge: Decimal;
  fixedCharge: Decimal;
  excise: AddedTax;
  vat: AddedTax;
  /** True if the taxes were taken out of an amount, and false if they were added to a charge. */
  isTaxInclusive: boolean;
}

export function listTariffTableIds(categories: readonly CustomerCategory[]): TableId[] {
  const categoryTableIds = categories.flatMap((category): TableId[] => [
    `electricity-${category}`,
    `electricity-${category}-fixed-charge`,
  ]);
  return [...categoryTableIds, 'electricity-excise', 'vat'];
}

export function getTariff(category: CustomerCategory, rates: RateReader): Tariff {
  return {
    tiers: rates.getScale(`electricity-${category}`),
    fixedCharge: roundMoney(rates.getFigure(`electricity-${category}-fixed-charge`)),
    exciseRate: rates.getFigure('electricity-excise'),
    vatRate: rates.getFigure('vat'),
  };
}

/** Returns the unrounded charge, before tax, for the month's first `units`. */
export function calculateEnergyCharge({ tiers }: Tariff, units: Decimal): Decimal {
  return sumDecimals(sliceScale(tiers, units).map(({ row, size }) => size.times(row.figure)));
}

/** Returns `tiers` with its bounds in kwacha of energy charge instead of kWh. */
function convertBoundsToKwacha(tiers: Scale): Scale {
  let lowerBound = ZERO;
  return tiers.map(({ from, to, figure }) => {
    const row = {
      from: lowerBound,
      to: to && lowerBound.plus(to.minus(from).times(figure)),
      figure,
    };
    lowerBound = row.to ?? lowerBound;
    return row;
  });
}

/** Prices `units` that are bought after `purchasedUnits` in the same month. */
export function priceUnits(tariff: Tariff, units: Decimal, purchasedUnits: Decimal): Purchase {
  const slices = sliceScale(tariff.tiers, purchasedUnits.plus(units), purchasedUnits);
  const tiers = slices.map(({ row, size }) => ({
    units: size,
    price: row.figure,
    charge: roundMoney(size.times(row.figure)),
  }));
  const energyCharge = sumDecimals(tiers.map((tier) => tier.charge));
  const fixedCharge = purchasedUnits.isZero() ? tariff.fixedCharge : ZERO;
  const excise = addTax(energyCharge.plus(fixedCharge), tariff.exciseRate);
  const vat = addTax(excise.gross, tariff.vatRate);
  return { tiers, units, energyCharge, fixedCharge, excise, vat, isTaxInclusive: false };
}

/**
 * Spends `amount`, taxes included, after `priorEnergyCharge` was spent on energy in the same month.
 * `energyCharge` is negative if `amount` does not cover the fixed charge.
 */
export function spendAmount(tariff: Tariff, amount: Decimal, priorEnergyCharge: Decimal): Purchase {
  const vat = extractTax(amount, tariff.vatRate);
  const excise = extractTax(vat.net, tariff.exciseRate);
  const fixedCharge = priorEnergyCharge.isZero() ? tariff.fixedCharge : ZERO;
  const energyCharge = excise.net.minus(fixedCharge);
  const slices = sliceScale(
    convertBoundsToKwacha(tariff.tiers),
    priorEnergyCharge.plus(energyCharge),
    priorEnergyCharge,
  );
  // Rounding the running total, and not each slice, makes the charges add up to `energyCharge`.
  let runningTotal = ZERO;
  const tiers = slices.map(({ row, size }) => {
    const previousTotal = runningTotal;
    runningTotal = runningTotal.plus(size);
    const charge = roundMoney(runningTotal).minus(roundMoney(previousTotal));
    return { units: size.dividedBy(row.figure), price: row.figure, charge };
  });
  const units = sumDecimals(tiers.map((tier) => tier.units));
  return { tiers, units, energyCharge, fixedCharge, excise, vat, isTaxInclusive: true };
}
