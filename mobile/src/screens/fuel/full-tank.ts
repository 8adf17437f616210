import { defineNumberField } from '../../calculators/engine/fields';
import { parseRequiredDecimal } from '../../calculators/engine/parse-required-decimal';
import type { LabelledText } from '../../calculators/engine/result-view';
import { type ChangeView, computeChange } from '../../components/markets/Change';
import { type Decimal, roundMoney } from '../../formatting/decimal';
import { formatMoney } from '../../formatting/numbers';
import { translate } from '../../i18n';
import type { FuelReview } from '../../rate-pack/fuel-history';

export const DEFAULT_TANK_SIZE = '50';
export const TANK_SIZE_FIELD = defineNumberField('tankSize', {
  unit: 'litres',
  max: 100_000,
  isPositive: true,
});

export interface FullTank {
  litres?: Decimal;
  headline?: LabelledText;
  /** Against the same tank at the review before. */
  change?: ChangeView;
  error?: string;
}

export function calculateFullTank(sizeText: string, { price, previous }: FuelReview): FullTank {
  const { value: litres, error } = parseRequiredDecimal(TANK_SIZE_FIELD, sizeText);
  if (!litres) {
    return { error };
  }
  const cost = roundMoney(price.times(litres));
  return {
    litres,
    headline: {
      label: translate('markets.fuelScreen.tank.cost', { price: formatMoney(price) }),
      value: formatMoney(cost),
    },
    change: previous && computeChange(cost.minus(roundMoney(previous.price.times(litres)))),
  };
}
