import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { DialogActions } from '../../../components/ui/DialogActions';

export function UnsentAnswerGuard({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const blocker = useBlocker(isEnabled);
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title={t('referrals.unsent.title')} onClose={() => blocker.reset()}>
      <p className="text-muted">{t('referrals.unsent.message')}</p>
      <DialogActions>
        <Button variant="secondary" onClick={() => blocker.reset()}>
          {t('referrals.unsent.stay')}
        </Button>
        <Button variant="danger" onClick={() => blocker.proceed()}>
          {t('referrals.unsent.leave')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
