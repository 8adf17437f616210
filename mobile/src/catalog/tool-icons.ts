import type { IconName } from '../design-system';

/** Icons by tool id. A tool without one shows the icon of its category. */
export const TOOL_ICONS: Readonly<Partial<Record<string, IconName>>> = {
  'mobile-money': 'phone-portrait',
  'mobile-money-comparison': 'podium',
  'send-with-charges': 'paper-plane',

  vat: 'receipt',
  'vat-return': 'document-text',
  'turnover-tax': 'storefront',
  'withholding-tax': 'cut',
  'rental-income-tax': 'key',
  'property-transfer-tax': 'home',
  'company-income-tax': 'business',
  'presumptive-tax': 'bus',

  paye: 'wallet',
  'net-to-gross': 'arrow-undo',
  'payslip-check': 'checkmark-done-circle',
  'pay-rise': 'arrow-up-circle',
  napsa: 'umbrella',
  nhima: 'medkit',
  'employer-cost': 'people',
  gratuity: 'gift',
  'terminal-benefits': 'exit',
  'leave-days': 'sunny',
  overtime: 'time',

  'vehicle-import-duty': 'boat',
  'road-tax': 'car',
  'trip-fuel-cost': 'navigate',

  'electricity-units': 'flash',
  'electricity-cost': 'bulb',
  'appliance-cost': 'tv',
  'fuel-prices': 'water',

  inflation: 'cart',
  'treasury-bills': 'ticket',
  'government-bonds': 'ribbon',
  'savings-goal': 'flag',
  'compound-interest': 'leaf',
  'simple-interest': 'add-circle',
  'savings-group': 'people-circle',

  'personal-loan': 'cash',
  'loan-rate': 'eye',
  'loan-affordability': 'speedometer',
  microloan: 'timer',
  'student-loan': 'school',
  'loan-comparison': 'scale',
  'early-repayment': 'play-forward',
};
