import type { BundledGuide } from '../guide';

const REDUNDANCY =
  'terminal-benefits reason=redundancy basicPay=6000 allowances=1800 startDate=2022-01-01 endDate=2026-12-31 leaveDays=12';
const GRATUITY = 'gratuity basicPay=6000 monthCount=24';

export const LEAVING_A_JOB: BundledGuide = {
  id: 'leaving-a-job',
  categoryId: 'salary',
  icon: 'exit',
  title: 'Leaving a job',
  summary: 'Gratuity, severance, notice and leave',
  keywords:
    'terminal benefits, redundancy, retrenchment, resign, fired, contract end, medical discharge, package',
  bodyMarkdown: `
Your last pay can have up to four parts. Which ones you get depends on why the job ended.

## Severance

- **Redundancy:** {{figure employment-code redundancy-months}} months' basic pay for each year
  served.
- **Medical discharge:** at least {{figure employment-code medical-months}} months' basic pay for
  each completed year.
- **Death in service:** {{figure employment-code death-months}} months' basic pay for each year
  served.

Resigning does not earn severance.

## Gratuity

A fixed contract of more than {{figure employment-code gratuity-contract-months}} months earns a
gratuity of at least {{figure gratuity-rate}} of all the basic pay you earned under it. If it ends
early, you get the part earned so far. A shorter fixed contract earns the same rate when it runs
out.

On basic pay of K6,000 for 24 months, that is {{result gratuity ${GRATUITY}}}.

## Notice and unused leave

If you are not given the notice you are due, those days are paid instead. A contract of more than
{{limit notice-periods row=2 unit=months}} needs {{figure notice-periods row=3}} days' notice, and a
shorter one needs less.

[Leave you have not taken](guide:leave-and-overtime) is paid out at full pay, whatever the reason
for leaving.

## A worked example

Mwape is made redundant after five years. His basic pay is K6,000, his allowances are K1,800, and he
has 12 leave days left.

{{example ${REDUNDANCY}}}

This is before tax. Leave pay is taxed like salary. Gratuity is exempt, and severance and pay in
place of notice are reported to be exempt too.

> Ask for the working in writing, and check it before you sign for your final pay.

## The law behind the figures

The Employment Code Act No. 3 of 2019 covers medical discharge in section 38, notice in section 53,
severance and redundancy in sections 54 and 55, and gratuity in section 73.

Your employer's figure can differ for two reasons: section 55 does not say whether "pay" includes
allowances, and the Act is silent on a part year.

Not everyone is covered:

- Section 54 gives no severance to casual or temporary staff, or to those on probation or a
  long-term contract. Section 55, on redundancy, does not leave them out.
- Under Statutory Instrument 48 of 2020, the legal gratuity is not owed to farm workers, domestic
  workers, expatriates or some managers.
`,
};
