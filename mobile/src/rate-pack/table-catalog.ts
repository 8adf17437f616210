import type { RateTable } from '../api/types.gen';

interface TableRequirement extends Pick<RateTable, 'kind' | 'unit'> {
  /** Row keys that must exist. A `values` table that lists none may hold any keys. */
  keys: readonly string[];
}

const PAYMENT_TYPES = [
  'dividends',
  'listed-dividends',
  'interest',
  'government-securities',
  'management-fees',
  'royalties',
  'commissions',
  'contractors',
] as const;

const BOND_TENORS = ['2', '3', '5', '7', '10', '15', '20'] as const;

const USED_VEHICLE_KEYS = [
  'sedan/newer',
  'hatchback/newer',
  'station-wagon/newer',
  'suv/newer',
  'sedan/older',
  'hatchback/older',
  'station-wagon/older',
  'suv/older',
  'single-cab/newer',
  'double-cab/newer',
  'panel-van/newer',
  'truck/newer',
  'single-cab/older',
  'double-cab/older',
  'panel-van/older',
  'truck/older',
  'bus/newer',
  'bus/older',
] as const;

/** The tables that this release reads. A pack that lacks one of them, or a key, is not activated. */
export const TABLE_CATALOG = {
  paye: { kind: 'bands', unit: 'percent', keys: [] },
  'napsa-rates': { kind: 'values', unit: 'percent', keys: ['employee', 'employer'] },
  'napsa-ceiling': { kind: 'flat', unit: 'kwacha', keys: [] },
  'nhima-rates': {
    kind: 'values',
    unit: 'percent',
    keys: ['employee', 'employer', 'self-employed'],
  },
  'skills-levy': { kind: 'flat', unit: 'percent', keys: [] },
  'skills-levy-threshold': { kind: 'flat', unit: 'kwacha', keys: [] },
  'employment-code': {
    kind: 'values',
    unit: 'number',
    keys: [
      'leave-days-per-month',
      'leave-pay-divisor',
      'notice-pay-divisor',
      'redundancy-months',
      'death-months',
      'medical-months',
      'gratuity-contract-months',
      'overtime-multiplier',
      'holiday-multiplier',
      'standard-monthly-hours',
      'guard-monthly-hours',
      'standard-weekly-hours',
      'guard-weekly-hours',
    ],
  },
  'notice-periods': { kind: 'fee-grid', unit: 'number', keys: [] },
  'gratuity-rate': { kind: 'flat', unit: 'percent', keys: [] },
  vat: { kind: 'flat', unit: 'percent', keys: [] },
  'vat-registration-threshold': { kind: 'flat', unit: 'kwacha', keys: [] },
  'turnover-tax': { kind: 'bands', unit: 'percent', keys: [] },
  'turnover-tax-limit': { kind: 'flat', unit: 'kwacha', keys: [] },
  'rental-income-tax': { kind: 'bands', unit: 'percent', keys: [] },
  'property-transfer-tax': {
    kind: 'values',
    unit: 'percent',
    keys: ['land', 'shares', 'intellectual-property', 'exploration-licence', 'mining-licence'],
  },
  'company-income-tax': {
    kind: 'values',
    unit: 'percent',
    keys: ['standard', 'farming', 'telecoms', 'non-traditional-exports'],
  },
  'minimum-alternative-tax': { kind: 'flat', unit: 'percent', keys: [] },
  'presumptive-tax': { kind: 'fee-grid', unit: 'kwacha', keys: [] },
  'withholding-tax-resident': { kind: 'values', unit: 'percent', keys: PAYMENT_TYPES },
  'withholding-tax-non-resident': { kind: 'values', unit: 'percent', keys: PAYMENT_TYPES },
  'due-days': {
    kind: 'values',
    unit: 'number',
    keys: [
      'paye',
      'napsa',
      'nhima',
      'skills-levy',
      'turnover-tax',
      'rental-income-tax',
      'withholding-tax',
      'vat',
      'provisional-tax',
      'annual-return',
    ],
  },
  'due-months': {
    kind: 'values',
    unit: 'number',
    keys: [
      'provisional-tax-1',
      'provisional-tax-2',
      'provisional-tax-3',
      'provisional-tax-4',
      'annual-return',
    ],
  },
  'used-vehicle-duty': { kind: 'fee-grid', unit: 'kwacha', keys: USED_VEHICLE_KEYS },
  'used-vehicle-excise': { kind: 'fee-grid', unit: 'kwacha', keys: USED_VEHICLE_KEYS },
  'used-vehicle-assessed-value': { kind: 'fee-grid', unit: 'kwacha', keys: USED_VEHICLE_KEYS },
  'vehicle-thresholds': {
    kind: 'values',
    unit: 'number',
    keys: [
      'used-age',
      'older-age',
      'surtax-age',
      'high-performance-capacity',
      'high-performance-power',
      'diesel-hatchback-capacity',
      'toll-weight',
    ],
  },
  'diesel-hatchback-extra': { kind: 'flat', unit: 'kwacha', keys: [] },
  'vehicle-surtax': { kind: 'flat', unit: 'kwacha', keys: [] },
  'vehicle-import-fees': { kind: 'flat', unit: 'kwacha', keys: [] },
  'carbon-tax': { kind: 'fee-grid', unit: 'kwacha', keys: ['engine', 'electric'] },
  'new-vehicle-duty': {
    kind: 'fee-grid',
    unit: 'percent',
    keys: ['car', 'pick-up', 'truck', 'bus', 'electric'],
  },
  'new-car-minimum-duty': { kind: 'flat', unit: 'kwacha', keys: [] },
  'new-vehicle-excise': {
    kind: 'fee-grid',
    unit: 'percent',
    keys: ['car', 'hybrid-car', 'pick-up', 'truck', 'bus', 'electric'],
  },
  'road-tax': { kind: 'fee-grid', unit: 'kwacha', keys: ['motor-vehicle', 'motorcycle'] },
  'road-tax-quarter-share': { kind: 'flat', unit: 'percent', keys: [] },
  toll: { kind: 'flat', unit: 'kwacha', keys: [] },
  'mobile-money-airtel': { kind: 'fee-grid', unit: 'kwacha', keys: ['same-network', 'withdraw'] },
  'mobile-money-mtn': {
    kind: 'fee-grid',
    unit: 'kwacha',
    keys: ['same-network', 'other-network', 'withdraw'],
  },
  'mobile-money-zamtel': {
    kind: 'fee-grid',
    unit: 'kwacha',
    keys: ['same-network', 'other-network', 'withdraw'],
  },
  'mobile-money-levy': { kind: 'fee-grid', unit: 'kwacha', keys: [] },
  'electricity-residential': { kind: 'tiered', unit: 'price', keys: [] },
  'electricity-commercial': { kind: 'tiered', unit: 'price', keys: [] },
  'electricity-social': { kind: 'tiered', unit: 'price', keys: [] },
  'electricity-residential-fixed-charge': { kind: 'flat', unit: 'kwacha', keys: [] },
  'electricity-commercial-fixed-charge': { kind: 'flat', unit: 'kwacha', keys: [] },
  'electricity-social-fixed-charge': { kind: 'flat', unit: 'kwacha', keys: [] },
  'electricity-excise': { kind: 'flat', unit: 'percent', keys: [] },
  'fuel-prices': {
    kind: 'values',
    unit: 'price',
    keys: ['petrol', 'diesel', 'kerosene', 'jet-a1'],
  },
  'treasury-bill-yields': { kind: 'values', unit: 'percent', keys: ['91', '182', '273', '364'] },
  'bond-coupons': { kind: 'values', unit: 'percent', keys: BOND_TENORS },
  'bond-yields': { kind: 'values', unit: 'percent', keys: BOND_TENORS },
  'bond-maturities': { kind: 'values', unit: 'date', keys: [] },
  'minimum-bid': { kind: 'flat', unit: 'kwacha', keys: [] },
  'handling-fee': { kind: 'flat', unit: 'percent', keys: [] },
  'exchange-rates': { kind: 'values', unit: 'price', keys: ['USD', 'GBP', 'EUR', 'ZAR', 'CNY'] },
  'student-loan-rate': { kind: 'flat', unit: 'percent', keys: [] },
  'student-loan-terms': {
    kind: 'values',
    unit: 'number',
    keys: ['maximum-months', 'grace-months'],
  },
  'maximum-instalment-ratio': { kind: 'flat', unit: 'percent', keys: [] },
  'microloan-presets': { kind: 'values', unit: 'percent', keys: [] },
} as const satisfies Record<string, TableRequirement>;

/** The indicators that this release reads. Each needs at least one point. */
export const INDICATOR_IDS = ['inflation', 'consumer-price-index', 'policy-rate'] as const;

type Catalog = typeof TABLE_CATALOG;

export type TableId = keyof Catalog;
export type TableKey<Id extends TableId> = Catalog[Id]['keys'][number];
export type TableIdOfKind<Kind extends RateTable['kind']> = {
  [Id in TableId]: Catalog[Id]['kind'] extends Kind ? Id : never;
}[TableId];
export type IndicatorId = (typeof INDICATOR_IDS)[number];
