import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmergencyBanner } from '../../../components/composite/EmergencyBanner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { IconButton } from '../../../components/ui/IconButton';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useSettings } from '../../../providers/environment';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../theme/fontScale';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { useMarkRepliesRead } from '../hooks/useMarkRepliesRead';
import { useMessages } from '../hooks/useMessages';
import { useOutbox } from '../hooks/useOutbox';

export function SupportScreen() {
  const { t } = useTranslation();
  const { supportPhone } = useSettings();
  const callPhone = useCallPhone();
  const messagesQuery = useMessages();
  const messages = messagesQuery.data ?? [];
  const outbox = useOutbox(messages);
  useMarkRepliesRead(messages);

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.support')}
      subtitle={t('support.subtitle')}
      headerAction={
        <IconButton
          variant="header"
          icon="call"
          label={t('support.call')}
          onPress={() => callPhone(supportPhone)}
        />
      }
      footer={<Composer onSend={outbox.sendMessage} />}
    >
      <View style={styles.banner}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
          <EmergencyBanner />
        </MaxFontScaleContext>
      </View>
      {messages.length + outbox.unsentMessages.length > 0 ? (
        <MessageList query={messagesQuery} outbox={outbox} />
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.placeholder}
        >
          <QueryState query={messagesQuery}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('support.empty.title')}
                message={t('support.empty.message')}
              />
            )}
          </QueryState>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  placeholder: { padding: spacing.lg },
});
