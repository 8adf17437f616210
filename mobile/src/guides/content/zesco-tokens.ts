import type { BundledGuide } from '../guide';

const FIRST_TOKEN = 'electricity-units amount=300 category=residential';
const SECOND_TOKEN = 'electricity-units amount=300 category=residential purchasedUnits=200';
const HEATER = 'appliance-cost watts=2000 hoursPerDay=2 dayCount=30 purchasedUnits=200';

export const ZESCO_TOKENS: BundledGuide = {
  id: 'zesco-tokens',
  categoryId: 'household',
  icon: 'flash',
  title: 'Why a second token buys less',
  summary: 'How ZESCO prices prepaid units',
  keywords: 'ZESCO, electricity, units, kWh, prepaid, meter, tariff, power, geyser, stove',
  bodyMarkdown: `
You pay the same amount twice in one month, and the second token gives you fewer units. Nothing is
wrong with your meter. The price of a unit steps up as you buy more.

## The steps

One unit is one kilowatt-hour, written kWh: enough to run a 1,000-watt iron for an hour. A home pays
these prices for each unit, before tax.

{{table electricity-residential unit=kWh}}

The units you **buy** add up over the calendar month, and each token carries on from where the last
one stopped. On the 1st, the count starts again.

## Tax comes out first

Excise of {{figure electricity-excise}} is charged on the units, and VAT of {{figure vat}} on both.
What remains of your money is what buys electricity.

## A worked example

Mulenga's first K300 of the month buys {{result units ${FIRST_TOKEN}}}. His neighbour has already
bought 200 units this month, and also pays K300.

{{example ${SECOND_TOKEN}}}

The same money buys her {{result units ${SECOND_TOKEN}}}, because the cheapest steps are used up.

> Near the end of the month, buy only what you need to reach the 1st. Splitting a purchase within
> one month saves nothing.

## Where the units go

Anything that makes heat uses the most. A 2,000-watt heater that runs for 2 hours a day uses
{{result units ${HEATER}}} in 30 days. In a home that already buys 200 units, that adds
{{result totalCost ${HEATER}}}. [Try your own appliances](tool:appliance-cost).

## The law behind the figures

ZESCO's tariffs are approved by the Energy Regulation Board. The ones above date from
{{date electricity-residential}} and are the latest that Ngwee has. Businesses and social services
have their own steps. Excise and VAT go to ZRA.
`,
};
