import type { SupportMessage } from '@buriti/contracts/api/support';
import { spacing } from '@buriti/contracts/tokens';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { Bubble } from './Bubble';

interface SavedMessageRowProps {
  message: SupportMessage;
  isFirstOfDay: boolean;
}

export function SavedMessageRow({
  message: { body, sentAt, fromStaff },
  isFirstOfDay,
}: SavedMessageRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const time = formatTime(sentAt);

  function formatDay(): string {
    if (isToday(sentAt)) return t('support.today');
    return isYesterday(sentAt) ? t('support.yesterday') : formatDate(sentAt);
  }

  return (
    <>
      {isFirstOfDay && (
        <Text variant="small" color="textSecondary" align="center" style={styles.day}>
          {formatDay()}
        </Text>
      )}
      {fromStaff ? (
        <Bubble kind="staff" body={body} footnote={time} />
      ) : (
        <Bubble kind="member" body={body} footnote={t('support.message.sent', { time })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm },
});
