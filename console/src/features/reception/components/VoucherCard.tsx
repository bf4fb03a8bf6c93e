import { receptionApi, voucherInput, type ProviderSettings } from '@buriti/contracts/staff/reception';
import { Check, Search } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/ApiError';
import { useApiMutation } from '../../../api/useApiMutation';
import { Notice } from '../../../components/feedback/Notice';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useZodForm } from '../../../hooks/useZodForm';
import { VoucherDetails } from './VoucherDetails';

/** A barcode scanner types the code and presses Enter, so the field is emptied and focused after each use. */
export function VoucherCard({ provider }: { provider: ProviderSettings }) {
  const { t } = useTranslation();
  const form = useZodForm(voucherInput, { voucherCode: '' });
  const lookup = useApiMutation(receptionApi.findVoucher);
  const complete = useApiMutation(receptionApi.completeVisit, {
    invalidates: [receptionApi.listVisits, receptionApi.getVisitTotals],
    successMessage: t('reception.voucher.completed'),
    onSuccess: () => {
      lookup.reset();
      form.resetField('voucherCode');
      form.setFocus('voucherCode');
    },
  });

  async function findVoucher(body: { voucherCode: string }): Promise<void> {
    try {
      await lookup.mutateAsync({ params: { providerId: provider.id }, body });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    // The next scan replaces the selection.
    form.setFocus('voucherCode', { shouldSelect: true });
  }

  return (
    <Card title={t('reception.voucher.title')}>
      <div className="grid items-start gap-5 md:grid-cols-2">
        <Form
          form={form}
          onSubmit={findVoucher}
          actions={
            <Button type="submit" variant="secondary" icon={Search} isBusy={lookup.isPending}>
              {t('reception.voucher.find')}
            </Button>
          }
        >
          <TextField
            autoFocus
            control={form.control}
            name="voucherCode"
            label={t('reception.voucher.code')}
            hint={t('reception.voucher.hint')}
            placeholder="XXXX-XXXX"
            autoComplete="off"
            autoCapitalize="characters"
            spellCheck={false}
          />
        </Form>
        <div aria-live="polite" className="flex flex-col gap-3 empty:absolute">
          {hasErrorCode(lookup.error, 'not_found') && (
            <Notice tone="danger">{t('reception.voucher.notFound')}</Notice>
          )}
          {lookup.isSuccess && <VoucherDetails visit={lookup.data.data} today={provider.today} />}
          {lookup.isSuccess && lookup.data.data.status === 'confirmed' && (
            <Button
              icon={Check}
              isBusy={complete.isPending}
              onClick={() => complete.mutate(lookup.variables)}
            >
              {t('reception.voucher.complete')}
            </Button>
          )}
        </div>
      </div>
    </Card>
  );
}
