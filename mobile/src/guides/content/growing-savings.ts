import type { BundledGuide } from '../guide';

const SIMPLE = 'simple-interest principal=10000 annualRate=10 monthCount=60';
const COMPOUND =
  'compound-interest principal=10000 annualRate=10 monthCount=60 compounding=monthly';
const GOAL = 'savings-goal solveFor=deposit targetAmount=20000 annualRate=8 monthCount=24';
const GROUP = 'savings-group memberSavings=3000 groupSavings=60000 fundValue=75000';

export const GROWING_SAVINGS: BundledGuide = {
  id: 'growing-savings',
  categoryId: 'investments',
  icon: 'leaf',
  title: 'Growing your savings',
  summary: 'Interest, goals and village banking',
  keywords: 'save, deposit, interest, goal, chilimba, village bank, share-out, savings group',
  bodyMarkdown: `
Three things decide how savings grow: how much you put in, the rate you earn, and how long you leave
the money alone.

## Simple and compound interest

**Simple interest** is paid only on the money you put in. **Compound interest** is added to your
savings and then earns interest itself. The difference is small at first and grows every year.

## A worked example

Suppose Chileshe saves K10,000 for five years at 10% a year. With simple interest she ends with
{{result total ${SIMPLE}}}. With interest added every month:

{{example ${COMPOUND}}}

> Savings only gain buying power when they earn more than inflation, which was
> {{indicator inflation}} in {{period inflation}}.

## Saving for a goal

Start from the amount and the date, and work back to a monthly figure. To have K20,000 for school
fees in two years, in an account that pays 8%, you need to save {{result monthlyDeposit ${GOAL}}} a
month. [Plan your own goal](tool:savings-goal).

## Village banking

A village bank lends its members' savings and shares out the fund at the end of the cycle. Your
share of the fund matches your share of the savings, less any loan you still owe.

If you saved K3,000 of the group's K60,000 and the fund has grown to K75,000, you receive
{{result payout ${GROUP}}}. Your profit is {{result profit ${GROUP}}}.

A chilimba is different: members take turns to receive everyone's contribution, so the money earns
no interest.

## The law behind the figures

The savings rates here are examples, not official figures. Your bank's terms or your group's own
rules decide what you earn. Bank interest paid to individuals is exempt from
[Withholding Tax](guide:withholding-tax), but interest on [bills and bonds](guide:bills-and-bonds)
is not.
`,
};
