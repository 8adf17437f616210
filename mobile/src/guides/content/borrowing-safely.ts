import type { BundledGuide } from '../guide';

const AFFORDABLE =
  'loan-affordability netIncome=8000 monthlyDebtPayment=1000 annualRate=28 monthCount=36';
const QUICK_LOAN = 'microloan principal=500 feeRate=20 dayCount=14';
const STUDENT = 'student-loan principal=80000';

export const BORROWING_SAFELY: BundledGuide = {
  id: 'borrowing-safely',
  categoryId: 'loans',
  icon: 'shield-checkmark',
  title: 'Borrowing safely',
  summary: 'Limits, quick loans and student loans',
  keywords: 'debt, afford, kaloba, microloan, mobile loan, salary advance, HELSB, student',
  bodyMarkdown: `
A lender tells you how much you can borrow. Only you can say how much you can repay and still cover
rent, food and school fees.

## Start from your take-home pay

A rule of thumb is to keep all your loan payments together within
{{figure maximum-instalment-ratio}} of your [take-home pay](tool:paye). Treat that as a limit, not a
target.

## A worked example

Esther takes home K8,000 and already pays K1,000 a month on another loan. Suppose she is offered 28%
a year over 36 months.

{{example ${AFFORDABLE}}}

She has room for an instalment of {{result maxInstalment ${AFFORDABLE}}}, which repays a loan of
{{result maxLoan ${AFFORDABLE}}}.

## Quick loans and kaloba

A short loan quotes a fee for the whole term, which makes it look small. Suppose you borrow K500 for
14 days at a fee of 20%. You repay {{result totalRepayment ${QUICK_LOAN}}}. As a yearly rate, that
is {{result annualPercentageRate ${QUICK_LOAN}}}.

> Taking a new quick loan to repay the last one means paying the fee again while you still owe the
> same money. Talk to the lender before the due date instead.

## Student loans

The Higher Education Loans and Scholarships Board, HELSB, charges {{figure student-loan-rate}} a
year. Repayment starts {{figure student-loan-terms grace-months}} months after your studies end and
can run for up to {{figure student-loan-terms maximum-months}} months.

A balance of K80,000 costs {{result instalment ${STUDENT}}} a month over that term. Insurance is
extra.

## The law behind the figures

Student loans are governed by Act 31 of 2016, and HELSB publishes their terms. The share of pay used
above is a guide, not a legal limit, and your lender may use another.
`,
};
