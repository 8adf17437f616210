import type { BundledGuide } from '../guide';

const SALON = 'turnover-tax turnover=20000 period=monthly';
const COMPANY = 'company-income-tax sector=standard profit=900000 turnover=6000000';

export const SMALL_BUSINESS_TAXES: BundledGuide = {
  id: 'small-business-taxes',
  categoryId: 'tax',
  icon: 'storefront',
  title: 'Taxes for a small business',
  summary: 'Turnover Tax, company tax and taxis',
  keywords: 'shop, kantemba, SME, TOT, profit, company, presumptive, minibus, taxi, ZRA',
  bodyMarkdown: `
A business is taxed either on what it sells or on the profit it makes. Its size and its trade decide
which.

## Turnover Tax: a tax on sales

Turnover is all the money from your sales, before any costs. A business with turnover of up to
{{figure turnover-tax-limit}} a year pays Turnover Tax, unless it is in consultancy or mining. These
are the yearly bands. For one month, divide the limits by twelve.

{{table turnover-tax}}

It is due by the {{due turnover-tax}} of the next month.

> Turnover Tax looks only at sales, so you can owe it in a month when you make a loss. Put it aside
> as the money comes in.

## A worked example

Thandiwe's salon takes K20,000 in a month.

{{example ${SALON}}}

## Company income tax: a tax on profit

A company outside Turnover Tax pays on its profit instead.

{{table company-income-tax}}

There is also a minimum tax of {{figure minimum-alternative-tax}} of turnover, and the company pays
whichever is larger. With turnover of K6,000,000 and profit of K900,000, a company on the standard
rate pays {{result taxPayable ${COMPANY}}}. The tax is paid in four
[provisional instalments](screen:tax-calendar), followed by an annual return.

## Taxis and buses

Carrying passengers has its own presumptive tax: a fixed amount for each vehicle each year, set by
its seats. Bigger buses pay income tax.

{{table presumptive-tax unit=seats}}

## The law behind the figures

The Turnover Tax bands and the presumptive amounts come from the Income Tax Amendment Act 17 of
2025, and the minimum tax from Act 10 of 2025. Ngwee leaves the first band of turnover
untaxed, which follows the worked example in ZRA's leaflet. A note in that leaflet can be read the
other way, so ask ZRA if your assessment differs.
`,
};
