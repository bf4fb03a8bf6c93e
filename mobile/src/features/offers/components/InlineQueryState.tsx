import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useColors } from '../../../theme/useColors';

interface InlineQueryStateProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  offlineMessage: string;
  /** Heights of the skeleton's rows. They should match the loaded content, to avoid a layout shift. */
  skeletonHeights: number[];
}

/** The offline, error or loading state of a query that has no data yet, sized for the inside of a card. */
export function InlineQueryState({ query, offlineMessage, skeletonHeights }: InlineQueryStateProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();

  if (isOffline) return <Text color="textSecondary">{offlineMessage}</Text>;
  if (query.error && !query.isFetching) {
    return (
      <>
        <ErrorNotice error={query.error} />
        <Button compact variant="tonal" label={t('common.actions.retry')} onPress={() => query.refetch()} />
      </>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeletonHeights.map((height, index) => (
        <View key={index} style={[styles.row, { height, backgroundColor: colors.neutralTint }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { borderRadius: radius.tile },
});
