import { MAX_INSTALMENTS } from '@buriti/contracts/rules/instalments';
import { MAX_DISCOUNT_PERCENT } from '@buriti/contracts/rules/money';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="pricetag"
        title={t('activation.benefits.price', {
          percent: MAX_DISCOUNT_PERCENT,
          instalments: MAX_INSTALMENTS,
        })}
      />
      <ListRow icon="people" title={t('activation.benefits.family')} />
    </Card>
  );
}
