import type { BundledGuide } from '../guide';

const ADDED = 'vat amount=1000 mode=exclusive';
const INCLUDED = 'vat amount=1000 mode=inclusive';
const RETURN = 'vat-return sales=120000 purchases=70000 mode=exclusive';

export const HOW_VAT_WORKS: BundledGuide = {
  id: 'how-vat-works',
  categoryId: 'tax',
  icon: 'receipt',
  title: 'How VAT works',
  summary: 'Adding it, removing it and paying it over',
  keywords:
    'value added tax, invoice, receipt, inclusive, exclusive, input, output, return, refund',
  bodyMarkdown: `
Value Added Tax is part of the price of most things you buy. The seller collects it and passes it to
ZRA. The rate has been {{figure vat}} since {{date vat}}.

## Adding VAT and taking it out

A price **before VAT** is called exclusive. On a quote of K1,000 before VAT, the tax is
{{result vat ${ADDED}}} and you pay {{result gross ${ADDED}}}.

A price **with VAT in it** is called inclusive. A till receipt for K1,000 is made up of
{{result net ${INCLUDED}}} for the goods and {{result vat ${INCLUDED}}} of VAT.

> Do not take {{figure vat}} off an inclusive price. The tax was worked out on the smaller price
> before VAT, so that would take off too much.

## If you run a business

You must register for VAT once your sales pass {{figure vat-registration-threshold}} a year. From
then on you keep two totals each month:

- **Output VAT** is what you charged your customers.
- **Input VAT** is what your suppliers charged you.

You pay ZRA the difference by the {{due vat}} of the next month. If input VAT is the larger, the
difference is owed to you.

## A worked example

Last month Naomi's hardware shop sold goods for K120,000 and bought stock for K70,000, both before
VAT.

{{example ${RETURN}}}

A return uses the rate of the month it covers, even if the rate has changed by the day you file it.

## The law behind the figures

VAT is charged under the Value Added Tax Act and collected by the Zambia Revenue Authority, which
publishes the rate, the registration threshold and the [due dates](screen:tax-calendar).
`,
};
