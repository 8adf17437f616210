import type { BundledGuide } from '../guide';

const FEE =
  'withholding-tax paymentType=management-fees residency=resident amount=10000 amountType=gross';
const NET_FEE =
  'withholding-tax paymentType=management-fees residency=resident amount=10000 amountType=net';

export const WITHHOLDING_TAX: BundledGuide = {
  id: 'withholding-tax',
  categoryId: 'tax',
  icon: 'cut',
  title: 'How Withholding Tax works',
  summary: 'Why you get less than you invoiced',
  keywords:
    'WHT, dividends, interest, commission, royalties, consultant, management fees, non-resident',
  bodyMarkdown: `
On some payments, the person paying must hold back part of the money and send it to ZRA. That part
is Withholding Tax. It is the receiver's tax, collected before the money reaches them.

## The rates

The rate depends on what the payment is for, and on whether the receiver is resident in Zambia.

{{table withholding-tax-resident}}

{{table withholding-tax-non-resident}}

The rate for listed dividends applies when they are paid to individuals. Bank interest paid to
individuals is exempt.

## A worked example

Kondwani lives in Lusaka and invoices a company K10,000 in management fees.

{{example ${FEE}}}

He receives {{result netAmount ${FEE}}}, and the company sends {{result tax ${FEE}}} to ZRA.

## Working backwards

Suppose they had agreed that Kondwani gets K10,000 in hand. The invoice must then be
{{result grossAmount ${NET_FEE}}}, so that K10,000 is left once the tax comes off.

> When you agree a fee, say whether it is before or after Withholding Tax, and ask for proof of the
> tax that was held back.

If you are the one paying, send the tax to ZRA by the {{due withholding-tax}} of the next month.

## The law behind the figures

Withholding Tax is charged under the Income Tax Act. Act 10 of 2025 set the rate on government
securities, which you meet when you buy [bills and bonds](guide:bills-and-bonds).
`,
};
