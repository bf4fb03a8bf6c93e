import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useSettings } from '../../../providers/environment';

/** The support chat needs a session, so before sign-in support is reached by telephone. */
export function CallSupportButton() {
  const { t } = useTranslation();
  const { supportPhone } = useSettings();
  const callPhone = useCallPhone();
  return (
    <Button
      variant="text"
      icon="call-outline"
      label={t('activation.callSupport')}
      onPress={() => callPhone(supportPhone)}
    />
  );
}
