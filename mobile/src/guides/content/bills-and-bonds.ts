import type { BundledGuide } from '../guide';

const BILL = 'treasury-bills faceValue=10000 tenor=364';
const BOND = 'government-bonds faceValue=10000 tenor=3';

export const BILLS_AND_BONDS: BundledGuide = {
  id: 'bills-and-bonds',
  categoryId: 'investments',
  icon: 'ribbon',
  title: 'Treasury Bills and bonds',
  summary: 'What lending to the government earns',
  keywords: 'T-bills, government securities, Bank of Zambia, BoZ, auction, yield, coupon, invest',
  bodyMarkdown: `
When you buy a Treasury Bill or a bond, you lend money to the government. The Bank of Zambia sells
both at auctions. The smallest bid is {{figure minimum-bid}} of **face value**, which is the amount
repaid at the end.

## Treasury Bills: up to a year

A bill makes no payments along the way. You pay less than its face value now and get the face value
at the end. The gap is your interest, and the **yield** is that interest as a yearly rate.

{{table treasury-bill-yields}}

## A worked example

Namakau buys a one-year bill with a face value of K10,000.

{{example ${BILL}}}

She pays {{result cost ${BILL}}} and earns {{result netReturn ${BILL}}} after tax and fees.

## Bonds: for years

A bond pays interest every six months, called the **coupon**, and repays the face value at the end.
These are the yearly coupon rates:

{{table bond-coupons}}

A bond's price is not always its face value. When the coupon is higher than the auction's yield you
pay more, and when it is lower you pay less. When the two are equal, you pay the face value.
At the latest auction's rates, K10,000 of the 3-year bond costs
{{result cost ${BOND}}} and earns {{result netReturn ${BOND}}} over its life, after tax and fees.

## What comes off

Withholding Tax takes {{figure withholding-tax-resident government-securities}} of the interest, and
a handling fee is reported to take {{figure handling-fee}} of it.

> Compare the yield after tax with inflation, which was {{indicator inflation}} in
> {{period inflation}}. Only the part above inflation makes you better off.

## The law behind the figures

Act 10 of 2025 set the tax on interest from government securities. Yields are decided at each
auction, so the next one will differ from the results shown here.
`,
};
