import type { BundledGuide } from '../guide';

const TRANSFER = 'mobile-money provider=mtn transactionType=same-network amount=500';
const WITH_CHARGES = 'send-with-charges provider=mtn cashAmount=500';

export const MOBILE_MONEY_CHARGES: BundledGuide = {
  id: 'mobile-money-charges',
  categoryId: 'money',
  icon: 'phone-portrait',
  title: 'What mobile money costs',
  summary: 'Fees, the levy and sending with charges',
  keywords: 'momo, Airtel Money, MTN, Zamtel, send, withdraw, cash out, agent, levy, fee',
  bodyMarkdown: `
Money sent by phone can be charged three times on its way to becoming cash.

## The three charges

1. **The sending fee** goes to your provider. It depends on the amount, and on whether the other
   person is on your network.
2. **The levy** goes to the government. It is charged on transfers, not on withdrawals.
3. **The withdrawal fee** is paid by the person who takes out the cash.

The levy is the same on every network:

{{table mobile-money-levy}}

> Charges go up in steps. One kwacha over a step costs the whole of the next charge, so check an
> amount that is just above a round number.

## A worked example

Lubinda sends K500 from his MTN number to his mother's.

{{example ${TRANSFER}}}

His mother's account gets the full K500, but she would pay a fee to withdraw it.

## Sending "with charges"

For her to have K500 in her hand, he adds the withdrawal fee and sends
{{result sendAmount ${WITH_CHARGES}}}. With his own fee and the levy, it costs him
{{result totalCost ${WITH_CHARGES}}}. [Send with charges](tool:send-with-charges) works this out for
any amount.

Fees differ between providers. If you have more than one line,
[compare them](tool:mobile-money-comparison) first.

## The law behind the figures

The levy is set by Act 22 of 2025. Each provider sets its own fees and publishes them in a tariff
guide. Where Ngwee has no published fee, it says so and asks you for it.
`,
};
