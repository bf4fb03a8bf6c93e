/** The reasons that iOS shows in its permission prompts. Android writes its own. */
export const PERMISSION_TEXTS = {
  'pt-BR': {
    NSCameraUsageDescription: 'O Buriti usa a câmera para você fotografar o pedido médico.',
    NSPhotoLibraryUsageDescription: 'O Buriti acessa só as fotos do pedido médico que você escolher.',
    NSLocationWhenInUseUsageDescription:
      'O Buriti usa sua localização para mostrar as opções mais próximas. Ela não fica salva.',
    NSCalendarsUsageDescription: 'O Buriti adiciona o atendimento à sua agenda quando você pede.',
  },
  en: {
    NSCameraUsageDescription: 'Buriti uses the camera so that you can photograph your referral.',
    NSPhotoLibraryUsageDescription: 'Buriti accesses only the referral photos that you choose.',
    NSLocationWhenInUseUsageDescription:
      'Buriti uses your location to show the nearest options. It is not saved.',
    NSCalendarsUsageDescription: 'Buriti adds a visit to your calendar when you ask it to.',
  },
};

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

export const ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'CAMERA', 'POST_NOTIFICATIONS'].map(
  qualifyPermission,
);

/**
 * Expo's template or a library declares these, and the app does not use them. WRITE_EXTERNAL_STORAGE stays,
 * because expo-image-picker refuses to open the camera without it on Android 9 and older.
 */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
].map(qualifyPermission);
