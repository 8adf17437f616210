import type { CategoryId } from '../calculators/engine/tool';
import type { Accent, IconName } from '../design-system';

export interface Appearance {
  icon: IconName;
  accent: Accent;
}

/** A tool takes the accent of its category. */
export const CATEGORY_APPEARANCES: Readonly<Record<CategoryId, Appearance>> = {
  money: { icon: 'phone-portrait', accent: 'blue' },
  tax: { icon: 'receipt', accent: 'violet' },
  salary: { icon: 'briefcase', accent: 'primary' },
  transport: { icon: 'car', accent: 'copper' },
  household: { icon: 'flash', accent: 'copper' },
  investments: { icon: 'stats-chart', accent: 'primary' },
  loans: { icon: 'cash', accent: 'blue' },
};

/** Tools of other categories that users also look for in a category. */
export const RELATED_TOOL_IDS: Readonly<Partial<Record<CategoryId, readonly string[]>>> = {
  money: ['exchange-rates'],
  tax: ['paye', 'vehicle-import-duty', 'road-tax'],
  transport: ['fuel-prices', 'presumptive-tax'],
  household: ['mobile-money', 'trip-fuel-cost'],
};

export const LEARN_APPEARANCE: Appearance = { icon: 'book', accent: 'violet' };

export function getGuideAppearance(guide: {
  icon?: IconName;
  categoryId?: CategoryId;
}): Appearance {
  const { icon, categoryId } = guide;
  return icon && categoryId
    ? { icon, accent: CATEGORY_APPEARANCES[categoryId].accent }
    : LEARN_APPEARANCE;
}
