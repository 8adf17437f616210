import type { BundledGuide } from '../guide';

const EMPLOYER = 'employer-cost grossPay=8000 basicPay=6000';
const PENSION = 'napsa grossPay=8000';
const HEALTH = 'nhima basicPay=6000';

export const NAPSA_AND_NHIMA: BundledGuide = {
  id: 'napsa-and-nhima',
  categoryId: 'salary',
  icon: 'umbrella',
  title: 'NAPSA and NHIMA',
  summary: 'Your pension and health cover',
  keywords: 'pension, retirement, health insurance, contributions, ceiling, employer, skills levy',
  bodyMarkdown: `
Two lines on your payslip are not tax. NAPSA goes towards your pension and NHIMA towards your health
cover. Your employer adds a share to each.

## NAPSA: your pension

You pay {{figure napsa-rates employee}} of your **gross pay** to the National Pension Scheme
Authority, and your employer pays {{figure napsa-rates employer}} on top.

Only pay up to a ceiling counts, so everyone who earns more pays the same amount. The latest ceiling
that Ngwee has is {{figure napsa-ceiling}} a month, set from {{date napsa-ceiling}}. It has gone up
each January in recent years, so a high earner's payslip may already use a newer one.

## NHIMA: your health cover

You pay {{figure nhima-rates employee}} of your **basic pay** to the National Health Insurance
Management Authority, and your employer pays {{figure nhima-rates employer}}. Allowances are left
out.

If you work for yourself, you pay {{figure nhima-rates self-employed}} of the income you declare,
and there is no employer's share.

## A worked example

Chanda's gross pay is K8,000, of which K6,000 is basic pay. His payslip shows
{{result employeeContribution ${PENSION}}} for NAPSA and {{result employeeContribution ${HEALTH}}}
for NHIMA. This is what employing him costs each month:

{{example ${EMPLOYER}}}

> The employer's shares are paid on top of your salary. They should not come out of it.

## If you are the employer

You also pay the Skills Development Levy, at {{figure skills-levy}} of gross pay, unless your yearly
turnover is under {{figure skills-levy-threshold}}. NAPSA is due by the {{due napsa}} of the next
month and NHIMA by the {{due nhima}}. The [tax calendar](screen:tax-calendar) counts down the days.

## The law behind the figures

The NHIMA rates are set by Statutory Instrument 63 of 2019, and the skills levy by Act 46 of 2016.
NAPSA publishes its rates and each year's ceiling.
`,
};
