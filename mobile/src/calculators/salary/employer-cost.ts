import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { sumDecimals, ZERO } from '../../formatting/decimal';
import { defineBoolField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney } from '../engine/quantity';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createNextTool,
  createSummedSection,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import {
  assertBasicWithinGross,
  calculateContribution,
  calculateNapsa,
  calculateNhima,
} from './payslip';
import { createContributionLine } from './payslip-breakdown';

export const employerCostTool = defineTool({
  id: 'employer-cost',
  category: 'salary',
  guideId: 'napsa-and-nhima',
  rateTableIds: [
    'napsa-rates',
    'napsa-ceiling',
    'nhima-rates',
    'skills-levy',
    'skills-levy-threshold',
  ],
  inputSchema: [
    defineMoneyField('grossPay', { required: true }),
    defineBoolField('includeSkillsLevy', true),
    defineMoneyField('basicPay', { isAdvanced: true, hasPlaceholderDefault: true }),
  ],
  defaults: { basicPay: ({ grossPay }) => grossPay ?? ZERO },
  help: {
    includeSkillsLevy: (_inputs, { rates }) =>
      createMessage('employer-cost.levyHelp', {
        threshold: asKwacha(rates.getFigure('skills-levy-threshold')),
      }),
  },
  calculateResult({ grossPay, basicPay, includeSkillsLevy }, { rates, isProvided }) {
    assertBasicWithinGross(basicPay, grossPay);
    const napsa = calculateNapsa(grossPay, 'employer', rates);
    const nhima = calculateNhima(basicPay, 'employer', rates);
    const levy = calculateContribution(
      grossPay,
      includeSkillsLevy ? rates.getFigure('skills-levy') : ZERO,
    );
    const contributions = sumDecimals([napsa.amount, nhima.amount, levy.amount]);
    const totalCost = grossPay.plus(contributions);
    const lines = [
      createMoneyLine('payslip.grossPay', grossPay),
      createContributionLine('terms.napsa', napsa),
      createContributionLine('terms.nhima', nhima),
      ...omitZeroLine(createContributionLine('employer-cost.outputs.skillsLevy', levy)),
    ];
    return {
      outputs: {
        totalCost: asMoney(totalCost),
        napsa: asMoney(napsa.amount),
        nhima: asMoney(nhima.amount),
        skillsLevy: asMoney(levy.amount),
      },
      highlights: [
        createHighlight('employer-cost.onTop', asMoney(contributions)),
        createHighlight('employer-cost.yearly', asMoney(totalCost.times(MONTHS_PER_YEAR))),
      ],
      sections: [createSummedSection(lines, 'employer-cost.outputs.totalCost')],
      notes: isProvided('basicPay') ? [] : [createInfoNote('payslip.basicAssumed')],
      nextTool: createNextTool('paye', 'employer-cost.nextTool', { grossPay, basicPay }),
    };
  },
});
