import type { BundledGuide } from '../guide';

const LEAVE = 'leave-days monthsWorked=10 daysTaken=5 fullPay=7800';
const OVERTIME = 'overtime basicPay=5200 overtimeHours=10 holidayHours=8';

export const LEAVE_AND_OVERTIME: BundledGuide = {
  id: 'leave-and-overtime',
  categoryId: 'salary',
  icon: 'sunny',
  title: 'Leave and overtime',
  summary: 'What days off and extra hours are worth',
  keywords: 'annual leave, leave pay, commutation, public holiday, double time, hours, guard',
  bodyMarkdown: `
The law sets the least that you get for time off and for extra hours. Your contract can give you
more.

## Annual leave

You earn at least {{figure employment-code leave-days-per-month}} days of leave for each month that
you work. The days you have not taken are worth money.

To value one day, divide a month's **full pay** by {{figure employment-code leave-pay-divisor}}.
Full pay is your basic pay and allowances, without any bonus.

## Overtime

Overtime starts once you have worked {{figure employment-code standard-weekly-hours}} hours in a
week, or {{figure employment-code guard-weekly-hours}} if you are a guard.

1. Find your hourly pay. Divide your monthly **basic pay** by
   {{figure employment-code standard-monthly-hours}}, or by
   {{figure employment-code guard-monthly-hours}} for a guard.
2. Pay each overtime hour at {{figure employment-code overtime-multiplier}} times that.
3. Pay each hour on a public holiday or rest day at {{figure employment-code holiday-multiplier}}
   times that.

## A worked example

Bwalya has worked for 10 months and taken 5 days off. Her full pay is K7,800. She has
{{result remainingDays ${LEAVE}}} left, worth {{result leavePay ${LEAVE}}}.

Her basic pay is K5,200. This month she worked 10 extra hours, and 8 more on a public holiday.

{{example ${OVERTIME}}}

> Keep your own note of the dates and hours you work. It makes a mistake on a payslip much easier to
> put right.

Leave pay and overtime are both taxed as pay in the month you receive them, so that month's
[PAYE](tool:paye) can be higher than usual.

## The law behind the figures

These rules are in the Employment Code Act No. 3 of 2019: sections 36 and 37 and the Fifth Schedule
for leave, and section 75 for overtime.
`,
};
