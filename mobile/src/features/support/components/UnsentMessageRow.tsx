import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { UnsentMessage } from '../hooks/useOutbox';
import { Bubble } from './Bubble';

interface UnsentMessageRowProps {
  message: UnsentMessage;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentMessageRow({ message, onRetry, onDiscard }: UnsentMessageRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasFailed = message.status === 'failed';
  useAnnouncement(hasFailed ? t('support.message.failed') : null);

  if (!hasFailed) return <Bubble kind="member" body={message.body} footnote={t('support.message.sending')} />;
  return (
    <>
      <Bubble kind="failed" body={message.body} footnote={t('support.message.failed')} />
      <View style={styles.actions}>
        <Button variant="text" label={t('support.message.discard')} onPress={onDiscard} />
        <Button
          compact
          variant="tonal"
          icon="refresh"
          label={t('common.actions.retry')}
          disabled={isOffline}
          onPress={onRetry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
