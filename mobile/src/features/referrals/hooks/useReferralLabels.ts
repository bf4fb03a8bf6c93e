import type { ReferralFile } from '@buriti/contracts/api/referrals';
import { countPagesByType } from '@buriti/contracts/rules/referralPages';
import { useTranslation } from 'react-i18next';

export function useReferralLabels() {
  const { t } = useTranslation();

  function formatPatient({ patientName }: { patientName: string | null }): string {
    return patientName ?? t('referrals.formerDependant');
  }

  function formatFiles(files: ReferralFile[]): string {
    const { photoCount, pdfPageCount } = countPagesByType(files);
    const parts: string[] = [];
    if (photoCount > 0) parts.push(t('referrals.photoCount', { count: photoCount }));
    if (pdfPageCount > 0) parts.push(t('referrals.pdfPageCount', { count: pdfPageCount }));
    return parts.join(' + ');
  }

  return { formatPatient, formatFiles };
}
