import type { Decimal } from '../../formatting/decimal';
import {
  defineEnumField,
  defineMoneyField,
  definePercentField,
  defineTermField,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asPercent } from '../engine/quantity';
import type { Chart, Note } from '../engine/result';
import { createWarningNote } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import {
  calculateLoan,
  deductUpfrontFee,
  type Loan,
  LOAN_METHODS,
  type LoanTerms,
} from './amortisation';
import { findAnnualPercentageRate } from './annuity';
import { createCostSection } from './loan-breakdown';

type OfferName = 'A' | 'B';

interface Offer {
  name: OfferName;
  quotedRate: Decimal;
  loan: Loan;
  upfrontFee: Decimal;
  totalCost: Decimal;
  /** Rounded to the two decimals that are shown. */
  trueRate: Decimal;
}

function priceOffer(name: OfferName, terms: LoanTerms, upfrontFee: Decimal): Offer {
  const amountReceived = deductUpfrontFee(terms.principal, upfrontFee, `upfrontFee${name}`);
  const loan = calculateLoan(terms);
  const trueRate = findAnnualPercentageRate(loan, amountReceived).toDecimalPlaces(2);
  const totalCost = loan.totalInterest.plus(upfrontFee);
  return { name, quotedRate: terms.annualRate, loan, upfrontFee, trueRate, totalCost };
}

/** Warns when the offer that costs more has the lower rate, true or quoted. */
function createRateNotes(cheaper: Offer, dearer: Offer): Note[] {
  const names = { cheaper: cheaper.name, dearer: dearer.name };
  if (dearer.trueRate.lessThan(cheaper.trueRate)) {
    return [createWarningNote('loan-comparison.rateDisagrees', names)];
  }
  return dearer.quotedRate.lessThan(cheaper.quotedRate)
    ? [createWarningNote('loan-comparison.quotedRateDisagrees', names)]
    : [];
}

function createOfferChart(offers: Offer[], cheaper: Offer): Chart {
  return {
    kind: 'bars',
    title: createMessage('loan-comparison.chartTitle'),
    bars: offers.map(({ name, loan, totalCost, trueRate }) => ({
      label: createMessage('loan-comparison.offer', { name }),
      value: asMoney(totalCost),
      caption: createMessage('loan-comparison.summary', {
        instalment: asMoney(loan.instalment),
        rate: asPercent(trueRate),
      }),
      isHighlighted: totalCost.equals(cheaper.totalCost),
    })),
  };
}

export const loanComparisonTool = defineTool({
  id: 'loan-comparison',
  category: 'loans',
  guideId: 'flat-and-reducing-interest',
  rateTableIds: [],
  inputSchema: [
    defineMoneyField('principal', { required: true, isPositive: true }),
    definePercentField('annualRateA', { required: true, isHalfWidth: true }),
    defineTermField('monthCountA', { required: true, isHalfWidth: true }),
    defineEnumField('methodA', LOAN_METHODS),
    definePercentField('annualRateB', { required: true, isHalfWidth: true }),
    defineTermField('monthCountB', { required: true, isHalfWidth: true }),
    defineEnumField('methodB', LOAN_METHODS),
    defineMoneyField('upfrontFeeA', { isAdvanced: true, isHalfWidth: true }),
    defineMoneyField('upfrontFeeB', { isAdvanced: true, isHalfWidth: true }),
  ],
  calculateResult(inputs) {
    const { principal } = inputs;
    const getOffer = (name: OfferName): Offer =>
      priceOffer(
        name,
        {
          principal,
          annualRate: inputs[`annualRate${name}`],
          monthCount: inputs[`monthCount${name}`],
          method: inputs[`method${name}`],
        },
        inputs[`upfrontFee${name}`],
      );
    const [offerA, offerB] = [getOffer('A'), getOffer('B')];
    const costDifference = offerA.totalCost.minus(offerB.totalCost);
    const [cheaper, dearer] = costDifference.greaterThan(0) ? [offerB, offerA] : [offerA, offerB];
    const saving = asMoney(costDifference.absoluteValue());
    const isTie = costDifference.isZero();

    return {
      outputs: {
        costDifference: asMoney(costDifference),
        totalCostA: asMoney(offerA.totalCost),
        totalCostB: asMoney(offerB.totalCost),
      },
      headline: {
        value: saving,
        caption: createMessage(isTie ? 'loan-comparison.sameCost' : 'loan-comparison.costsLess', {
          cheaper: cheaper.name,
          saving,
        }),
      },
      chart: createOfferChart([offerA, offerB], cheaper),
      sections: [offerA, offerB].map(({ name, loan, upfrontFee }) =>
        createCostSection(
          loan,
          principal,
          upfrontFee,
          createMessage('loan-comparison.offer', { name }),
        ),
      ),
      notes: isTie ? [] : createRateNotes(cheaper, dearer),
    };
  },
});
