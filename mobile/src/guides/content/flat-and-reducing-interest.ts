import type { BundledGuide } from '../guide';

const FLAT = 'personal-loan principal=20000 annualRate=25 monthCount=24 method=flat';
const REDUCING = 'personal-loan principal=20000 annualRate=25 monthCount=24 method=reducing';
const EXTRA = 'early-repayment balance=20000 annualRate=25 monthCount=24 extraMonthly=300';

export const FLAT_AND_REDUCING_INTEREST: BundledGuide = {
  id: 'flat-and-reducing-interest',
  categoryId: 'loans',
  icon: 'scale',
  title: 'Flat or reducing interest?',
  summary: 'The same rate, two very different costs',
  keywords:
    'loan, APR, true rate, instalment, reducing balance, flat rate, early repayment, compare',
  bodyMarkdown: `
Two lenders can quote the same rate and charge you very different amounts. Before you compare rates,
ask one question: is it flat, or on the reducing balance?

## Reducing balance

Each month you pay interest only on what you **still owe**. As the debt shrinks, so does the
interest, and more of each instalment goes to clearing the loan.

## Flat rate

You pay interest on the **whole amount you borrowed** for the whole term, even when most of it has
been paid back. It sounds the same, and it costs much more.

## A worked example

Suppose Musonda borrows K20,000 for 24 months at 25% a year. On the reducing balance, he pays
{{result instalment ${REDUCING}}} a month and {{result totalInterest ${REDUCING}}} in interest. At a
flat rate:

{{example ${FLAT}}}

The interest is now {{result totalInterest ${FLAT}}}. That is the same as a reducing-balance loan at
{{result annualPercentageRate ${FLAT}}} a year, which is this loan's **true rate**.

## Before you sign

- Ask for the instalment, the number of payments and every fee.
- Put them into the [true rate tool](tool:loan-rate). A fee taken at the start raises the true rate.
- [Compare two offers](tool:loan-comparison) by their total cost too. A longer term lowers the
  instalment but adds interest.

## Paying early

On a reducing-balance loan, every extra kwacha cuts the interest that follows. Paying K300 more each
month would save Musonda {{result interestSaved ${EXTRA}}} and finish the loan
{{result monthsSaved ${EXTRA}}} sooner.

> Ask whether your lender charges a fee for paying early.

## The law behind the figures

The loan rates here are examples. Your loan agreement sets the rate, the method and the fees, so
read it before you sign. Lenders' rates tend to follow the Bank of Zambia's policy rate, which was
{{indicator policy-rate}} on {{period policy-rate}}.
`,
};
