import type { BundledGuide } from '../guide';

const PAYSLIP = 'paye grossPay=12000 basicPay=9000';
const PAY_RISE = 'pay-rise grossPay=12000 increase=1000';

export const READING_A_PAYSLIP: BundledGuide = {
  id: 'reading-a-payslip',
  categoryId: 'salary',
  icon: 'wallet',
  title: 'Reading your payslip',
  summary: 'Where your pay goes, line by line',
  keywords: 'salary, wages, take home, net pay, gross pay, PAYE bands, deductions, bonus',
  bodyMarkdown: `
The pay in your contract and the pay that reaches your account are not the same. Three deductions
explain most of the gap, and you can check each one yourself.

## Three words for pay

- **Basic pay** is your salary without allowances.
- **Gross pay** is everything you earned in the month: basic pay, allowances, overtime and any
  bonus.
- **Take-home pay**, or net pay, is what is left after deductions.

## How PAYE is worked out

Pay As You Earn is the income tax that your employer takes off and sends to ZRA. Your monthly gross
pay is cut into slices called bands, and each slice has its own rate. The first {{limit paye row=1}} falls
in the lowest band.

{{table paye}}

> Moving into a higher band does not raise the tax on the pay you already had. Only the kwacha
> inside that band pay its rate.

## NAPSA and NHIMA

NAPSA, your pension, takes {{figure napsa-rates employee}} of gross pay up to a ceiling. NHIMA, your
health cover, takes {{figure nhima-rates employee}} of basic pay. Neither is taken off before PAYE
is worked out. [More about both](guide:napsa-and-nhima).

## A worked example

Mutinta's gross pay is K12,000 a month, of which K9,000 is basic pay.

{{example ${PAYSLIP} section=2}}

If her salary rose by K1,000, she would keep {{result takeHomeIncrease ${PAY_RISE}}} of the rise.

## If your payslip is different

Put its figures into the [payslip check](tool:payslip-check), which looks for the usual slips: last
year's bands, NAPSA taken off before tax, or NHIMA charged on gross pay. Pay that changes from month
to month is taxed on the year so far, so a difference can be lawful. Ask your payroll office to show
you the working.

## The law behind the figures

PAYE is charged under the Income Tax Act, and the bands above apply from {{date paye}}. A bonus, leave
pay or overtime joins that month's salary and is taxed with it. Section 3 of the Employment Code Act
No. 3 of 2019 says what counts as basic pay.
`,
};
