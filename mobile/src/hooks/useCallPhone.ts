import { useTranslation } from 'react-i18next';
import { useDevice } from '../providers/environment';
import { showToast } from '../store/toastStore';

/** Opens the dialler. A device without one, such as a tablet, shows the number instead. */
export function useCallPhone(): (phone: string) => void {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (phone) => {
    links.openDialler(phone).catch(() => showToast(t('common.noDialler', { phone })));
  };
}
