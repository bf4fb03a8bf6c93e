import { LANGUAGES } from '@buriti/contracts/fields';
import { create } from 'zustand';
import type { Device } from '../device/device';
import type { LanguagePreference } from '../locales/i18n';

const PREFERENCE_KEY = 'language';

/** `preference` is null until it has been restored. */
export const useLanguageStore = create<{ preference: LanguagePreference | null }>(() => ({
  preference: null,
}));

export async function restoreLanguagePreference({ database, crashReporter }: Device): Promise<void> {
  const storedValue = await database.preferences.read(PREFERENCE_KEY).catch(crashReporter.reportError);
  useLanguageStore.setState({
    preference: LANGUAGES.find((language) => language === storedValue) ?? 'system',
  });
}

export function saveLanguagePreference(
  { database, crashReporter }: Device,
  preference: LanguagePreference,
): void {
  useLanguageStore.setState({ preference });
  database.preferences.write(PREFERENCE_KEY, preference).catch(crashReporter.reportError);
}
