import type { BundledGuide } from '../guide';

const TRIP =
  'trip-fuel-cost distance=320 consumption=8 fuelType=petrol tollCount=3 passengerCount=4';
const TOP_UP = 'fuel-prices fuelType=petrol mode=amount amount=500';

export const FUEL_PRICES: BundledGuide = {
  id: 'fuel-prices',
  categoryId: 'transport',
  icon: 'water',
  title: 'How fuel prices are set',
  summary: 'The pump price, and what a trip costs',
  keywords: 'petrol, diesel, kerosene, paraffin, ERB, pump price, litre, toll, journey',
  bodyMarkdown: `
The Energy Regulation Board, or ERB, announces national pump prices and reviews them every month. A
review can raise a price, lower it or leave it alone, and each fuel moves on its own.

## The price of a litre

{{table fuel-prices}}

At that price, K500 buys {{result litres ${TOP_UP}}} of petrol. The
[fuel price tool](tool:fuel-prices) shows how each price has moved from one review to the next.

## What a trip costs

1. Find how many litres your vehicle uses in 100 km.
2. Multiply by the distance and divide by 100. That is the litres you need.
3. Multiply by the pump price.
4. Add {{figure toll}} for each toll gate, in a small vehicle.

> To learn what your car really uses, fill the tank, drive as usual, and fill it again. Divide the
> litres of the second fill by the kilometres driven, then multiply by 100.

## A worked example

Four friends share a 320 km drive with three toll gates. Their car uses 8 litres of petrol in 100
km.

{{example ${TRIP}}}

Each of them pays {{result costPerPerson ${TRIP}}}. Coming back doubles both the fuel and the tolls.

## The law behind the figures

ERB is the regulator that sets pump prices, and it publishes each review in a press statement. The
prices here apply from {{date fuel-prices}}. If there has been a review since, check for rate
updates in About.
`,
};
