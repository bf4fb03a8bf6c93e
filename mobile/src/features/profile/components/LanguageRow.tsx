import { LANGUAGES } from '@buriti/contracts/fields';
import { spacing } from '@buriti/contracts/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/layout/BottomSheet';
import { ListRow } from '../../../components/ui/ListRow';
import { RadioRow } from '../../../components/ui/RadioRow';
import { useLanguage } from '../../../hooks/useLanguage';
import type { LanguagePreference } from '../../../locales/i18n';

const OPTIONS: LanguagePreference[] = ['system', ...LANGUAGES];

export function LanguageRow() {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguage();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const title = t('profile.language.title');

  function selectOption(option: LanguagePreference): void {
    setSheetVisible(false);
    void setPreference(option);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={title}
        description={t(`profile.language.options.${preference}`)}
        onPress={() => setSheetVisible(true)}
      />
      <BottomSheet visible={isSheetVisible} title={title} onDismiss={() => setSheetVisible(false)}>
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {OPTIONS.map((option) => (
            <RadioRow
              key={option}
              title={t(`profile.language.options.${option}`)}
              selected={option === preference}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
