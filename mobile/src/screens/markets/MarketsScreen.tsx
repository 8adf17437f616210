import type { ReactElement } from 'react';

import { getProvenance } from '../../components/markets/provenance';
import { Disclaimer } from '../../components/result/Disclaimer';
import { SourceList } from '../../components/result/SourceList';
import { TabScreen } from '../../design-system';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import { BondsCard } from './BondsCard';
import { DollarCard } from './DollarCard';
import { FuelCard } from './FuelCard';
import { InflationCard, PolicyRateCard } from './IndicatorCards';
import { TreasuryBillsCard } from './TreasuryBillsCard';

export function MarketsScreen(): ReactElement {
  const { sources } = getProvenance(
    useRateReader(),
    ['fuel-prices', 'treasury-bill-yields', 'bond-coupons', 'bond-yields'],
    ['inflation', 'policy-rate'],
  );
  return (
    <TabScreen title={translate('markets.title')}>
      <DollarCard />
      <FuelCard />
      <InflationCard />
      <TreasuryBillsCard />
      <BondsCard />
      <PolicyRateCard />
      <SourceList sources={sources} />
      <Disclaimer />
    </TabScreen>
  );
}
