import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export function CameraDeniedNotice({ onPickFile }: { onPickFile: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('referrals.cameraDenied.title'));
  return (
    <Notice
      tone="warning"
      icon="camera-outline"
      title={t('referrals.cameraDenied.title')}
      message={t('referrals.cameraDenied.message')}
    >
      <ButtonRow>
        <Button compact label={t('referrals.cameraDenied.pickFile')} onPress={onPickFile} />
        <Button variant="text" label={t('referrals.cameraDenied.openSettings')} onPress={openSettings} />
      </ButtonRow>
    </Notice>
  );
}
