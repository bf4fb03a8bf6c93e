import type { Feature } from '../../navigation/types';
import { SignInAlertDialog } from './components/SignInAlertDialog';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DisclaimerTextScreen } from './screens/DisclaimerTextScreen';
import { HelpScreen } from './screens/HelpScreen';
import { PaymentHistoryScreen } from './screens/PaymentHistoryScreen';
import { PersonalDataScreen } from './screens/PersonalDataScreen';
import { PersonalEmailScreen } from './screens/PersonalEmailScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SessionsScreen } from './screens/SessionsScreen';

export type ProfileRoutes = {
  PersonalData: undefined;
  PersonalEmail: undefined;
  PaymentHistory: undefined;
  Sessions: undefined;
  Help: undefined;
  DisclaimerText: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const profileFeature: Feature<ProfileRoutes> = {
  screens: {
    PersonalData: PersonalDataScreen,
    PersonalEmail: PersonalEmailScreen,
    PaymentHistory: PaymentHistoryScreen,
    Sessions: SessionsScreen,
    Help: HelpScreen,
    DisclaimerText: DisclaimerTextScreen,
    Privacy: PrivacyScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  Background: SignInAlertDialog,
};
