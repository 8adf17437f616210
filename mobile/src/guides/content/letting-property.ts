import type { BundledGuide } from '../guide';

const RENT = 'rental-income-tax rent=6000 period=monthly';
const SALE = 'property-transfer-tax assetType=land assetValue=450000';

export const LETTING_PROPERTY: BundledGuide = {
  id: 'letting-property',
  categoryId: 'tax',
  icon: 'key',
  title: 'Letting and selling property',
  summary: 'The tax on rent, and the tax on a sale',
  keywords: 'landlord, tenant, rent, house, flat, plot, land, property transfer, PTT',
  bodyMarkdown: `
A landlord meets two taxes: one on the rent each month, and one on the day the property is sold.

## Tax on rent

Rental Income Tax is charged on the rent itself, not on what is left after your costs. Add up the
rent from **all** your properties, then apply the bands. These are for a year. For one month, divide
the limits by twelve.

{{table rental-income-tax}}

Each rate applies only to the rent inside its band. The tax is due by the {{due rental-income-tax}}
of the next month.

## A worked example

Mrs Phiri lets two flats, which together bring in K6,000 a month.

{{example ${RENT}}}

She keeps {{result netIncome ${RENT}}} before her own costs.

## When VAT applies

Rent for a home is exempt from VAT. If you let a shop, office or warehouse and you are registered
for VAT, you add {{figure vat}} to the rent. Rental Income Tax is worked out on the rent before that
VAT.

## When you sell

The **seller** pays Property Transfer Tax, on the whole value and not only the gain.

{{table property-transfer-tax}}

On a plot sold for K450,000 the tax is {{result tax ${SALE}}}, which leaves
{{result netProceeds ${SALE}}}.

> Passing it to your spouse or child? Only what they actually pay you is taxed.

## The law behind the figures

The bands for rent come from the Income Tax Amendment Act 17 of 2025. The Property Transfer Tax
rates come from Act 27 of 2024.
`,
};
