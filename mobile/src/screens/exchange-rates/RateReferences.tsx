import { memo } from 'react';

import { listExchangeRateSources } from '../../calculators/exchange/conversion';
import { CURRENCIES, formatRateCredit } from '../../calculators/exchange/currencies';
import { GuideSection } from '../../components/GuideSection';
import { Disclaimer } from '../../components/result/Disclaimer';
import { SourceList } from '../../components/result/SourceList';
import { Text } from '../../design-system';
import { getNewestDate } from '../../store/exchange-rate-cache';
import { selectLatestRates } from '../../store/exchange-rates-slice';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';

/** The attribution, the source, the guide and the disclaimer. */
export const RateReferences = memo(function RateReferences() {
  const pack = useAppSelector(selectActivePack);
  const latest = useAppSelector(selectLatestRates);
  return (
    <>
      {latest && (
        <>
          <Text variant="caption" color="textSecondary">
            {formatRateCredit(CURRENCIES)}
          </Text>
          <SourceList sources={listExchangeRateSources(pack, getNewestDate(latest))} />
        </>
      )}
      <GuideSection guideIds={['inflation-and-the-kwacha']} />
      <Disclaimer />
    </>
  );
});
