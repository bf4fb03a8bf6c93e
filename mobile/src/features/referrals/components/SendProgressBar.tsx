import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Draft } from '../drafts/draft';
import type { SendProgress } from '../drafts/draftStore';

const BAR_HEIGHT = 8;

interface SendProgressBarProps {
  draft: Draft;
  progress: SendProgress;
  onCancel: () => void;
}

export function SendProgressBar({ draft, progress, onCancel }: SendProgressBarProps) {
  const { t } = useTranslation();
  const position = draft.files.findIndex((file) => file.fileName === progress.fileName) + 1;
  const label =
    position > 0
      ? t('referrals.send.sendingFile', { number: position, total: draft.files.length })
      : t('referrals.send.sending');
  useAnnouncement(label);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.label}>
          {`${label} · ${Math.round(progress.fraction * 100)}%`}
        </Text>
        <Button variant="text" label={t('referrals.send.pause')} onPress={onCancel} />
      </View>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={progress.fraction} style={styles.bar} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
