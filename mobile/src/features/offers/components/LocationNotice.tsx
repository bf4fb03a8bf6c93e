import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import type { LocationFailure } from '../../../device/location';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDevice } from '../../../providers/environment';

export function LocationNotice({ failure }: { failure: LocationFailure }) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const message = t(`offers.location.${failure}`);
  useAnnouncement(message);

  return (
    <Notice tone="warning" icon="location-outline" message={message}>
      {failure === 'blocked' && (
        <Button variant="text" label={t('offers.location.openSettings')} onPress={location.openSettings} />
      )}
    </Notice>
  );
}
