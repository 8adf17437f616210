import type { BundledGuide } from '../guide';

const SEDAN =
  'vehicle-import-duty cifValue=90000 currency=ZMW bodyType=sedan engineCapacity=1500 vehicleAge=8';
const ROAD_TAX = 'road-tax vehicleType=motor-vehicle grossWeight=1400 quarterCount=4';

export const IMPORTING_A_CAR: BundledGuide = {
  id: 'importing-a-car',
  categoryId: 'transport',
  icon: 'boat',
  title: 'Importing a car',
  summary: 'Duty, excise and the other costs',
  keywords: 'vehicle, car duty, customs, CIF, Japan, landed cost, carbon tax, road tax, RTSA',
  bodyMarkdown: `
The price on the seller's website is only the start. Work out the taxes before you send any money,
because they can be a large part of the final cost.

## Start with CIF

CIF stands for cost, insurance and freight: the price of the vehicle, with shipping and insurance
added.

## Used vehicles pay fixed amounts

Once a vehicle is {{figure vehicle-thresholds used-age}} years old, its customs duty and excise come
from a ZRA schedule. They depend on the body type, the age, and the engine size, weight or seats. A
different scale applies from {{figure vehicle-thresholds older-age}} years.

> Finding a cheaper used car does not lower the duty. Two cars in the same row of the schedule pay
> the same, whatever they cost.

Newer vehicles and electric ones are taxed on percentages of CIF instead. Ngwee's percentages are not
confirmed, so check them with ZRA before you buy.

## What else is charged

- **VAT** of {{figure vat}}, on the vehicle's value with duty and excise added.
- **Carbon tax**, by engine size.
- **A surtax** of {{figure vehicle-surtax}} once the vehicle is
  {{figure vehicle-thresholds surtax-age}} years old.
- **Fees** of about {{figure vehicle-import-fees}}.

## A worked example

Joseph imports an 8-year-old sedan with a 1,500 cc engine. Its CIF value is K90,000.

{{example ${SEDAN}}}

Taxes and fees come to {{result totalTaxes ${SEDAN}}}. Port charges, a clearing agent and the
journey from the port are extra, so get quotes for those too.

## Once it is on the road

Road tax goes to RTSA and depends on the vehicle's gross weight. At 1,400 kg it is
{{result annualTax ${ROAD_TAX}}} a year.

## The law behind the figures

Duty and excise are charged under the Customs and Excise Act, which Act 18 of 2025 amended. ZRA
publishes the schedule for used vehicles, and its assessment at the border is the one that counts.
`,
};
