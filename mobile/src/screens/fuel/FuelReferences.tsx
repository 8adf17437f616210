import { memo } from 'react';

import { findCatalogEntries } from '../../catalog/catalog';
import { GuideRow } from '../../components/GuideRow';
import { getProvenance } from '../../components/markets/provenance';
import { Disclaimer } from '../../components/result/Disclaimer';
import { ResultNote } from '../../components/result/ResultNote';
import { SourceList } from '../../components/result/SourceList';
import { ToolRow } from '../../components/ToolRow';
import { ListCard, SectionHeader } from '../../design-system';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import type { FuelType } from '../../rate-pack/fuel-history';

/** The tools that use the price, the guide, the source and the disclaimer. */
export const FuelReferences = memo(function FuelReferences({ fuelType }: { fuelType: FuelType }) {
  const { sources, notes } = getProvenance(useRateReader(), ['fuel-prices']);
  const isRoadFuel = fuelType === 'petrol' || fuelType === 'diesel';
  const toolIds = isRoadFuel ? ['fuel-prices', 'trip-fuel-cost'] : ['fuel-prices'];
  return (
    <>
      {notes.map((note) => (
        <ResultNote key={note.text} {...note} />
      ))}
      <SectionHeader title={translate('markets.fuelScreen.related')} />
      <ListCard>
        {findCatalogEntries(toolIds).map((entry) => (
          <ToolRow key={entry.id} entry={entry} inputs={{ fuelType }} />
        ))}
        <GuideRow guideId="fuel-prices" />
      </ListCard>
      <SourceList sources={sources} />
      <Disclaimer />
    </>
  );
});
