import type { ExpoConfig } from 'expo/config';

const LINKED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'PurchaseHistory',
  'Health',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
  // CPF, birth date, city and dependants.
  'OtherDataTypes',
];
const UNLINKED_DATA_TYPES = ['PreciseLocation', 'CoarseLocation', 'CrashData', 'OtherDiagnosticData'];

/** Apple's reason codes for the required-reason APIs that React Native, Expo and Sentry call. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

function describeDataType(name: string, isLinked: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [
    ...LINKED_DATA_TYPES.map((name) => describeDataType(name, true)),
    ...UNLINKED_DATA_TYPES.map((name) => describeDataType(name, false)),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
