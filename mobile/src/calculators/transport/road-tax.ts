import { Decimal, roundMoney } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { ScaleRow } from '../../rate-pack/revisions';
import { defineEnumField, defineNumberField } from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asMoney, asNumber, asRate } from '../engine/quantity';
import type { BreakdownLine } from '../engine/result';
import { createMoneyLine } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { getSizeRow, MAXIMUM_GROSS_WEIGHT } from './vehicle';

/** The `quarterCount` of a full year. */
const WHOLE_YEAR = '4';

function describeWeightBand({ from, to }: ScaleRow): Message {
  if (to === null) {
    return from.isZero()
      ? createMessage('road-tax.bands.any')
      : createMessage('road-tax.bands.last', { from: asNumber(from) });
  }
  return from.isZero()
    ? createMessage('road-tax.bands.first', { to: asNumber(to) })
    : createMessage('road-tax.bands.middle', { from: asNumber(from), to: asNumber(to) });
}

/** Part of a year never costs more than the whole year. */
function createPartYearLine(annualTax: Decimal, count: number, rates: RateReader): BreakdownLine {
  const share = rates.getFigure('road-tax-quarter-share');
  return createMoneyLine(
    createMessage('road-tax.taxForQuarters', { count }),
    Decimal.min(roundMoney(annualTax.times(share).times(count)), annualTax),
    createMessage('road-tax.quarterWorking', {
      annualTax: asKwacha(annualTax),
      share: asRate(share),
      count,
    }),
  );
}

export const roadTaxTool = defineTool({
  id: 'road-tax',
  category: 'transport',
  guideId: 'importing-a-car',
  rateTableIds: ['road-tax', 'road-tax-quarter-share'],
  inputSchema: [
    defineEnumField('vehicleType', ['motor-vehicle', 'motorcycle']),
    defineNumberField('grossWeight', {
      required: true,
      unit: 'kg',
      // Also refuses a weight that was typed in tonnes.
      min: 100,
      max: MAXIMUM_GROSS_WEIGHT,
    }),
    defineEnumField('quarterCount', ['1', '2', '3', WHOLE_YEAR]),
  ],
  defaults: { quarterCount: (): typeof WHOLE_YEAR => WHOLE_YEAR },
  visibility: { grossWeight: ({ vehicleType }) => vehicleType !== 'motorcycle' },
  calculateResult({ vehicleType, grossWeight, quarterCount }, { rates }) {
    const row = getSizeRow(rates.getScale('road-tax', vehicleType), 'grossWeight', grossWeight);
    const annualTax = roundMoney(row.figure);
    const annualLine = createMoneyLine(
      'road-tax.outputs.annualTax',
      annualTax,
      describeWeightBand(row),
    );
    const isWholeYear = quarterCount === WHOLE_YEAR;
    const taxLine = isWholeYear
      ? annualLine
      : createPartYearLine(annualTax, Number(quarterCount), rates);
    return {
      outputs: { tax: taxLine.amount, annualTax: asMoney(annualTax) },
      headline: { label: taxLine.label, caption: createMessage('road-tax.caption') },
      sections: [{ lines: isWholeYear ? [annualLine] : [annualLine, taxLine] }],
    };
  },
});
