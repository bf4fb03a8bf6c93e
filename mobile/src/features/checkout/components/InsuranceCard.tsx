import { INSURANCE_COVERAGE_CENTS } from '@buriti/contracts/rules/money';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';

interface InsuranceCardProps {
  premiumCents: number;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function InsuranceCard({ premiumCents, isSelected, onChange }: InsuranceCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card>
      <SwitchRow
        icon="shield-checkmark"
        title={t('checkout.insurance.title')}
        description={`+ ${formatMoney(premiumCents)}`}
        value={isSelected}
        onValueChange={onChange}
      />
      <Text variant="caption" color="textSecondary">
        {t('checkout.insurance.description', { coverage: formatMoney(INSURANCE_COVERAGE_CENTS) })}
      </Text>
    </Card>
  );
}
