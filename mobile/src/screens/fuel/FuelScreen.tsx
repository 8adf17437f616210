import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFieldFocus } from '../../components/fields/use-field-focus';
import { getFuelName } from '../../components/markets/fuel-presentation';
import { KeyboardBar } from '../../components/result/KeyboardBar';
import { formatLabelledText } from '../../components/result/line-text';
import {
  SectionHeader,
  SegmentedControl,
  SPACING,
  StackScreen,
  useIsKeyboardVisible,
} from '../../design-system';
import { useRateReader } from '../../hooks/use-rate-reader';
import { useSettledAnnouncement } from '../../hooks/use-settled-announcement';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { FUEL_TYPES, type FuelType, listFuelReviews } from '../../rate-pack/fuel-history';
import { FuelPriceCard } from './FuelPriceCard';
import { FuelReferences } from './FuelReferences';
import { calculateFullTank, DEFAULT_TANK_SIZE } from './full-tank';
import { FullTankCard } from './FullTankCard';
import { ReviewList } from './ReviewList';

const FUEL_OPTIONS = FUEL_TYPES.map((value) => ({ value, label: getFuelName(value) }));

export function FuelScreen({ route }: RootScreenProps<'Fuel'>): ReactElement {
  const rates = useRateReader();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { focus, scrollRef, formRef } = useFieldFocus();
  const [sizeText, setSizeText] = useState(DEFAULT_TANK_SIZE);
  const [fuelType, setFuelType] = useState<FuelType>(
    FUEL_TYPES.find((candidate) => candidate === route.params?.fuelType) ?? 'petrol',
  );
  const reviews = useMemo(() => listFuelReviews(rates, fuelType), [fuelType, rates]);
  const review = reviews.at(-1);
  const tank = review ? calculateFullTank(sizeText, review) : {};
  useSettledAnnouncement(tank.headline ? formatLabelledText(tank.headline) : tank.error);

  return (
    <StackScreen
      title={translate('markets.fuelScreen.title')}
      scrollRef={scrollRef}
      scrollViewProps={focus.scrollViewProps}
      footer={
        isKeyboardVisible && (
          <KeyboardBar
            headline={tank.headline}
            message={tank.error}
            focus={focus}
            nextKey={undefined}
          />
        )
      }
    >
      <View ref={formRef} style={styles.form}>
        <SegmentedControl
          label={translate('markets.fuelScreen.productLabel')}
          options={FUEL_OPTIONS}
          value={fuelType}
          onChange={setFuelType}
        />
        {review && (
          <FuelPriceCard fuelType={fuelType} reviews={reviews} review={review} today={rates.date} />
        )}
        <FullTankCard
          tank={tank}
          previousDate={review?.previous?.date}
          sizeText={sizeText}
          focus={focus}
          onSizeChange={setSizeText}
        />
      </View>
      <SectionHeader title={translate('markets.fuelScreen.reviews.title')} />
      <ReviewList reviews={reviews} />
      <FuelReferences fuelType={fuelType} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
