import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useColors } from '../../../theme/useColors';
import type { FileSource } from '../hooks/useAddFiles';

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'documents', icon: 'document-attach-outline' },
];

export function SourceButtons({
  disabled,
  onSelect,
}: {
  disabled: boolean;
  onSelect: (source: FileSource) => void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.row}>
      {SOURCES.map(({ source, icon }) => (
        <Touchable
          key={source}
          aria-label={t(`referrals.sources.${source}`)}
          disabled={disabled}
          onPress={() => onSelect(source)}
          style={[styles.button, { backgroundColor: disabled ? colors.neutralTint : colors.infoTint }]}
        >
          <Icon name={icon} size={26} color="infoText" />
          <Text variant="label" color="infoText">
            {t(`referrals.sources.${source}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
});
