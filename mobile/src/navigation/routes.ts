import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RawInputs } from '../calculators/engine/fields';
import type { CategoryId } from '../calculators/engine/tool';

export type TabParamList = {
  Home: undefined;
  Markets: undefined;
  Saved: undefined;
  Learn: undefined;
  About: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Category: { categoryId: CategoryId };
  Calculator: { toolId: string; inputs?: RawInputs };
  Schedule: { toolId: string; inputs: RawInputs };
  ExchangeRates: { inputs?: RawInputs } | undefined;
  Fuel: { fuelType?: string } | undefined;
  SavedResult: { savedResultId: string };
  Guide: { guideId: string };
  TaxCalendar: undefined;
  Sources: undefined;
  Authority: { authorityId: string };
  RateChanges: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
