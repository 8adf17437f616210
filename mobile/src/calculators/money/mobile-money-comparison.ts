import type { Decimal } from '../../formatting/decimal';
import { defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asMoney } from '../engine/quantity';
import { defineTool, InputError } from '../engine/tool';
import {
  findCharge,
  findFeeGrid,
  getLevy,
  getProviderName,
  MOBILE_MONEY_TABLE_IDS,
  type Provider,
  PROVIDERS,
  TRANSACTION_TYPES,
} from './charges';

interface Offer {
  provider: Provider;
  fee: Decimal;
  charges: Decimal;
}

function describeLead(lowest: Offer, offers: Offer[]): Message {
  const tiedCount = offers.filter(({ charges }) => charges.equals(lowest.charges)).length;
  const runnerUp = offers[tiedCount];
  if (!runnerUp) {
    return createMessage(
      tiedCount > 1 ? 'mobile-money-comparison.allEqual' : 'mobile-money-comparison.onlyOffer',
    );
  }
  return createMessage('mobile-money-comparison.lead', {
    saving: asMoney(runnerUp.charges.minus(lowest.charges)),
    provider: getProviderName(runnerUp.provider),
  });
}

function describeWinners(winners: Offer[]): Message {
  const names = winners
    .map(({ provider }) => getProviderName(provider))
    .reduce((left, right) => createMessage('mobile-money-comparison.and', { left, right }));
  return createMessage('mobile-money-comparison.cheapest', { names, count: winners.length });
}

export const mobileMoneyComparisonTool = defineTool({
  id: 'mobile-money-comparison',
  category: 'money',
  guideId: 'mobile-money-charges',
  rateTableIds: MOBILE_MONEY_TABLE_IDS,
  inputSchema: [
    defineEnumField('transactionType', TRANSACTION_TYPES),
    defineMoneyField('amount', { required: true }),
  ],
  calculateResult({ transactionType, amount }, { rates }) {
    const offers: Offer[] = [];
    const unavailableBars: { label: Message; caption: Message }[] = [];
    const levy = getLevy(transactionType, amount, 'amount', rates).amount;
    for (const provider of PROVIDERS) {
      const grid = findFeeGrid(provider, transactionType, rates);
      const fee = grid && findCharge(grid, amount)?.amount;
      if (fee) {
        offers.push({ provider, fee, charges: fee.plus(levy) });
      } else {
        const caption = createMessage(
          grid ? 'charges.aboveLimit' : 'mobile-money-comparison.notAvailable',
        );
        unavailableBars.push({ label: getProviderName(provider), caption });
      }
    }
    const ranking = [...offers].sort((first, second) => first.charges.comparedTo(second.charges));
    const [lowest] = ranking;
    if (!lowest) {
      throw new InputError('amount', 'charges.aboveLimit');
    }
    const isLowest = ({ charges }: Offer): boolean => charges.equals(lowest.charges);
    const bars = ranking.map((offer) => ({
      label: getProviderName(offer.provider),
      value: asMoney(offer.charges),
      caption: levy.isZero()
        ? undefined
        : createMessage('mobile-money-comparison.working', {
            fee: asMoney(offer.fee),
            levy: asMoney(levy),
          }),
      isHighlighted: isLowest(offer),
    }));
    return {
      outputs: {
        lowestCharges: asMoney(lowest.charges),
        ...Object.fromEntries(
          offers.map(({ provider, charges }) => [`${provider}Charges`, asMoney(charges)]),
        ),
      },
      headline: {
        label: describeWinners(ranking.filter(isLowest)),
        caption: describeLead(lowest, ranking),
      },
      sections: [],
      chart: {
        kind: 'bars',
        title: createMessage('mobile-money-comparison.chartTitle'),
        bars: [...bars, ...unavailableBars],
      },
    };
  },
});
