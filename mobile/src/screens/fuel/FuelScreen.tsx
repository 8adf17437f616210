import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { findCatalogEntries } from '../../catalog/catalog';
import { GuideRow } from '../../components/GuideRow';
import { getFuelName } from '../../components/markets/fuel-presentation';
import { getProvenance } from '../../components/markets/provenance';
import { Disclaimer } from '../../components/result/Disclaimer';
import { ResultNote } from '../../components/result/ResultNote';
import { SourceList } from '../../components/result/SourceList';
import { ToolRow } from '../../components/ToolRow';
import { ListCard, SectionHeader, SegmentedControl, StackScreen } from '../../design-system';
import { useKeyboardScroll } from '../../hooks/use-keyboard-scroll';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { FUEL_TYPES, type FuelType, listFuelReviews } from '../../rate-pack/fuel-history';
import { FuelPriceCard } from './FuelPriceCard';
import { FullTankCard } from './FullTankCard';
import { ReviewList } from './ReviewList';

const FUEL_OPTIONS = FUEL_TYPES.map((value) => ({ value, label: getFuelName(value) }));

export function FuelScreen({ route }: RootScreenProps<'Fuel'>): ReactElement {
  const rates = useRateReader();
  const { scrollRef, onLayout } = useKeyboardScroll();
  const [fuelType, setFuelType] = useState<FuelType>(
    FUEL_TYPES.find((candidate) => candidate === route.params?.fuelType) ?? 'petrol',
  );
  const reviews = listFuelReviews(rates, fuelType);
  const review = reviews.at(-1);
  const { sources, notes } = getProvenance(rates, ['fuel-prices']);
  const isRoadFuel = fuelType === 'petrol' || fuelType === 'diesel';
  const tools = findCatalogEntries(
    isRoadFuel ? ['fuel-prices', 'trip-fuel-cost'] : ['fuel-prices'],
  );
  return (
    <StackScreen title={translate('markets.fuelScreen.title')} scrollRef={scrollRef}>
      <SegmentedControl
        label={translate('markets.fuelScreen.productLabel')}
        options={FUEL_OPTIONS}
        value={fuelType}
        onChange={setFuelType}
      />
      {notes.map((note) => (
        <ResultNote key={note.text} {...note} />
      ))}
      {review && (
        <>
          <FuelPriceCard fuelType={fuelType} reviews={reviews} review={review} today={rates.date} />
          <View onLayout={onLayout}>
            <FullTankCard review={review} />
          </View>
          <SectionHeader title={translate('markets.fuelScreen.reviews.title')} />
          <ReviewList reviews={reviews} />
        </>
      )}
      <SectionHeader title={translate('markets.fuelScreen.related')} />
      <ListCard>
        {tools.map((entry) => (
          <ToolRow key={entry.id} entry={entry} inputs={{ fuelType }} />
        ))}
        <GuideRow guideId="fuel-prices" />
      </ListCard>
      <SourceList sources={sources} />
      <Disclaimer />
    </StackScreen>
  );
}
