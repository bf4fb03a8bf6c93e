import type { CredentialsInput } from '@buriti/contracts/api/activation';
import { AccountLoadingScreen } from './screens/AccountLoadingScreen';
import { ActivationScreen } from './screens/ActivationScreen';
import { CodeScreen } from './screens/CodeScreen';
import { CreateProfileScreen } from './screens/CreateProfileScreen';
import { OnboardingDisclaimerScreen } from './screens/OnboardingDisclaimerScreen';

export type ActivationRoutes = {
  Activation: undefined;
  ActivationCode: { credentials: CredentialsInput; sentTo: 'work' | 'personal' };
  AccountLoading: undefined;
  CreateProfile: undefined;
  OnboardingDisclaimer: undefined;
};

/** The screens of each stage that precedes Home. */
export const ONBOARDING_SCREENS = {
  signedOut: { Activation: ActivationScreen, ActivationCode: CodeScreen },
  memberUnknown: { AccountLoading: AccountLoadingScreen },
  profileRequired: { CreateProfile: CreateProfileScreen },
  disclaimerRequired: { OnboardingDisclaimer: OnboardingDisclaimerScreen },
};
