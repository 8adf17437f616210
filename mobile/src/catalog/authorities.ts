import type { Appearance } from './categories';

interface AuthorityDefinition extends Appearance {
  id: string;
  /** Equals `authority` in the rate pack's sources. */
  name: string;
  url: string;
}

export const OFFICIAL_AUTHORITIES = [
  {
    id: 'zra',
    name: 'Zambia Revenue Authority',
    url: 'https://www.zra.org.zm/',
    icon: 'receipt',
    accent: 'violet',
  },
  {
    id: 'boz',
    name: 'Bank of Zambia',
    url: 'https://www.boz.zm/',
    icon: 'cash',
    accent: 'primary',
  },
  {
    id: 'napsa',
    name: 'National Pension Scheme Authority',
    url: 'https://www.napsa.co.zm/',
    icon: 'umbrella',
    accent: 'blue',
  },
  {
    id: 'nhima',
    name: 'National Health Insurance Management Authority',
    url: 'https://www.nhima.co.zm/',
    icon: 'medkit',
    accent: 'primary',
  },
  { id: 'zesco', name: 'ZESCO', url: 'https://www.zesco.co.zm/', icon: 'flash', accent: 'copper' },
  {
    id: 'erb',
    name: 'Energy Regulation Board',
    url: 'https://www.erb.org.zm/',
    icon: 'flame',
    accent: 'copper',
  },
  {
    id: 'rtsa',
    name: 'Road Transport and Safety Agency',
    url: 'https://www.rtsa.org.zm/',
    icon: 'car',
    accent: 'copper',
  },
  {
    id: 'helsb',
    name: 'Higher Education Loans and Scholarships Board',
    url: 'https://helsb.gov.zm/',
    icon: 'school',
    accent: 'blue',
  },
  {
    id: 'zamstats',
    name: 'Zambia Statistics Agency',
    url: 'https://www.zamstats.gov.zm/',
    icon: 'stats-chart',
    accent: 'primary',
  },
  {
    id: 'mofnp',
    name: 'Ministry of Finance and National Planning',
    url: 'https://www.mofnp.gov.zm/',
    icon: 'pie-chart',
    accent: 'violet',
  },
  {
    id: 'mlss',
    name: 'Ministry of Labour and Social Security',
    url: 'https://www.mlss.gov.zm/',
    icon: 'briefcase',
    accent: 'primary',
  },
  {
    id: 'parliament',
    name: 'National Assembly of Zambia',
    url: 'https://www.parliament.gov.zm/',
    icon: 'library',
    accent: 'violet',
  },
] as const satisfies readonly AuthorityDefinition[];

const PROVIDER_APPEARANCE = { icon: 'phone-portrait', accent: 'blue' } as const;

export const NETWORK_PROVIDERS = [
  { id: 'airtel', name: 'Airtel Zambia', url: 'https://www.airtel.co.zm/', ...PROVIDER_APPEARANCE },
  { id: 'mtn', name: 'MTN Zambia', url: 'https://www.mtn.zm/', ...PROVIDER_APPEARANCE },
  { id: 'zamtel', name: 'Zamtel', url: 'https://www.zamtel.zm/', ...PROVIDER_APPEARANCE },
] as const satisfies readonly AuthorityDefinition[];

export const AUTHORITIES = [...OFFICIAL_AUTHORITIES, ...NETWORK_PROVIDERS];

export type Authority = (typeof AUTHORITIES)[number];
