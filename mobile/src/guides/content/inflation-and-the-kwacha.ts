import type { BundledGuide } from '../guide';

const PAST = 'inflation mode=past amount=1000 fromYear=2020';
const FUTURE = 'inflation mode=future amount=1000 yearCount=5';

export const INFLATION_AND_THE_KWACHA: BundledGuide = {
  id: 'inflation-and-the-kwacha',
  categoryId: 'investments',
  icon: 'cart',
  title: 'Inflation and the kwacha',
  summary: 'Why the same money buys less',
  keywords: 'prices, cost of living, CPI, dollar, forex, exchange rate, policy rate, ZamStats',
  bodyMarkdown: `
Inflation is how fast prices are rising. In {{period inflation}} it was {{indicator inflation}},
which means that everyday things cost that much more, on average, than a year before.

## How it is measured

The Zambia Statistics Agency follows the prices of a basket of goods and services, and turns them
into one number: the consumer price index. Your own basket is different, so your own costs may rise
faster or slower.

> When inflation falls, prices are still going up. They are only going up more slowly.

## A worked example

In December 2020, Grace spent K1,000 a month on groceries. What does the same shopping cost now?

{{example ${PAST}}}

Prices have risen by {{result cumulativeRate ${PAST}}} since then. If her pay has risen by less, she
can afford less than she could.

Looking ahead, if inflation stayed where it is, what costs K1,000 today would cost
{{result equivalentAmount ${FUTURE}}} in five years.

## Reading an exchange rate

On {{date exchange-rates}}, one US dollar cost {{figure exchange-rates USD}}. When that number goes
**up**, the kwacha is weaker and imported goods cost more. When it goes **down**, the kwacha is
stronger.

The [exchange rates](tool:exchange-rates) in Ngwee are mid rates, halfway between buying and
selling. A bank or bureau adds a margin, so you will get a little less.

## The policy rate

The Bank of Zambia uses its policy rate to steer inflation, and the interest on loans tends to
follow it. It was {{indicator policy-rate}} on {{period policy-rate}}.

## The law behind the figures

No law fixes these figures. They are measurements, published by the Zambia Statistics Agency and the
Bank of Zambia. The kwacha lost three zeros in 2013, so type older amounts without them.
`,
};
