import { spacing } from '@buriti/contracts/tokens';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useDevice } from '../../../providers/environment';
import type { DraftFile } from '../drafts/draft';
import { PageThumbnail } from './PageThumbnail';
import { PageViewer } from './PageViewer';

const THUMBNAIL_WIDTH = 56;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * 1024;

interface DraftFileRowProps {
  file: DraftFile;
  /** Counts from 1. */
  position: number;
  isRefused: boolean;
  /** Omitted while the draft is read-only. */
  onRemove?: () => void;
}

export function DraftFileRow({ file, position, isRefused, onRemove }: DraftFileRowProps) {
  const { t } = useTranslation();
  const title =
    file.kind === 'pdf' && file.name ? file.name : t('referrals.files.photo', { number: position });
  const size =
    file.byteCount < MEGABYTE
      ? t('referrals.files.kilobytes', { size: Math.ceil(file.byteCount / KILOBYTE) })
      : t('referrals.files.megabytes', { size: file.byteCount / MEGABYTE });

  return (
    <View style={styles.row}>
      {file.kind === 'photo' ? (
        <DraftPhoto fileName={file.fileName} title={title} />
      ) : (
        <IconTile icon="document-text" size={THUMBNAIL_WIDTH} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={isRefused ? 'dangerText' : 'textSecondary'}>
          {isRefused ? t('referrals.files.refused') : size}
        </Text>
      </View>
      {onRemove && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('referrals.files.remove', { title })}
          onPress={onRemove}
        />
      )}
      {!onRemove && file.serverFileId !== null && (
        <Icon name="checkmark-circle" size={24} color="successText" />
      )}
    </View>
  );
}

function DraftPhoto({ fileName, title }: { fileName: string; title: string }) {
  const { t } = useTranslation();
  const { draftFiles } = useDevice();
  const [isViewerOpen, setViewerOpen] = useState(false);
  const { data: uri } = useQuery({
    queryKey: ['draftFileUri', fileName],
    queryFn: () => draftFiles.getFileUri(fileName),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const source = uri ? { uri } : null;

  return (
    <>
      <PageThumbnail
        source={source}
        width={THUMBNAIL_WIDTH}
        label={t('referrals.files.view', { title })}
        onPress={() => setViewerOpen(true)}
      />
      {isViewerOpen && source && (
        <PageViewer sources={[source]} initialIndex={0} onDismiss={() => setViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
