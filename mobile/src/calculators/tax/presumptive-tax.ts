import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { roundMoney } from '../../formatting/decimal';
import { findScaleRow, type ScaleRow } from '../../rate-pack/revisions';
import { defineIntField } from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asMoney, asNumber } from '../engine/quantity';
import {
  createHighlight,
  createMoneyLine,
  describeProduct,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';

function describeSeatBand({ from, to }: ScaleRow): Message | undefined {
  return to === null
    ? undefined
    : createMessage('presumptive-tax.seatBand', {
        first: asNumber(from.floor().plus(1)),
        last: asNumber(to),
      });
}

export const presumptiveTaxTool = defineTool({
  id: 'presumptive-tax',
  category: 'tax',
  guideId: 'small-business-taxes',
  rateTableIds: ['presumptive-tax'],
  inputSchema: [
    defineIntField('seatCount', {
      required: true,
      unit: 'seats',
      min: 1,
      max: 200,
      isHalfWidth: true,
    }),
    defineIntField('vehicleCount', { min: 1, max: 10_000, defaultValue: 1, isHalfWidth: true }),
  ],
  calculateResult({ seatCount, vehicleCount }, { rates }) {
    const row = findScaleRow(rates.getScale('presumptive-tax'), seatCount);
    if (!row) {
      throw new InputError('seatCount', 'presumptive-tax.incomeTaxApplies', { count: seatCount });
    }
    const annualTax = roundMoney(row.figure.times(vehicleCount));
    const monthlyTax = roundMoney(annualTax.dividedBy(MONTHS_PER_YEAR));
    const vehicles = createMessage('presumptive-tax.vehicles', { count: vehicleCount });
    const lines = [
      createMoneyLine(
        'presumptive-tax.outputs.annualTax',
        annualTax,
        describeProduct(asKwacha(row.figure), vehicles),
      ),
      createMoneyLine(
        'presumptive-tax.outputs.monthlyTax',
        monthlyTax,
        describeQuotient(asKwacha(annualTax), asNumber(MONTHS_PER_YEAR)),
      ),
    ];
    return {
      outputs: { annualTax: asMoney(annualTax), monthlyTax: asMoney(monthlyTax) },
      headline: { caption: describeSeatBand(row) },
      highlights: [createHighlight('presumptive-tax.outputs.monthlyTax', asMoney(monthlyTax))],
      sections: [{ lines }],
    };
  },
});
