import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Device } from '../device/device';
import type { ActivationRoutes } from '../features/activation/routes';
import type { AnalystRoutes } from '../features/analyst/feature';
import type { BookingRoutes } from '../features/bookings/feature';
import type { CheckoutRoutes } from '../features/checkout/feature';
import type { FamilyRoutes } from '../features/family/feature';
import type { FinancingRoutes } from '../features/financing/feature';
import type { OfferRoutes } from '../features/offers/feature';
import type { ProfileRoutes } from '../features/profile/feature';
import type { ReferralRoutes } from '../features/referrals/feature';

export type TabRoutes = { Home: undefined; Bookings: undefined; Support: undefined; Profile: undefined };

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & ActivationRoutes &
  AnalystRoutes &
  BookingRoutes &
  CheckoutRoutes &
  FamilyRoutes &
  FinancingRoutes &
  OfferRoutes &
  ProfileRoutes &
  ReferralRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

type ScreenMap<Name extends keyof RootRoutes> = { [Key in Name]: ComponentType<ScreenProps<Key>> };

/** What a feature adds to the signed-in app. */
export interface Feature<Routes = object> {
  screens: ScreenMap<keyof Routes & keyof RootRoutes>;
  /** Mounted beside the navigator while a member is signed in. */
  Background?: ComponentType;
  /** Removes what the feature stores on the device outside the database. Runs when a session ends. */
  clearAccountData?: (device: Device) => Promise<void>;
}
