import { CANCEL_WINDOW_HOURS } from '@buriti/contracts/rules/cancelWindow';
import { MAX_INSTALMENTS } from '@buriti/contracts/rules/instalments';
import { INSURANCE_COVERAGE_CENTS } from '@buriti/contracts/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';

const TOPICS = [
  { key: 'cost', icon: 'pricetag' },
  { key: 'family', icon: 'people' },
  { key: 'voucher', icon: 'qr-code' },
  { key: 'instalments', icon: 'card' },
  { key: 'cancelling', icon: 'calendar' },
  { key: 'referral', icon: 'document-text' },
  { key: 'insurance', icon: 'shield-checkmark' },
  { key: 'leaving', icon: 'business' },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const ruleValues = {
    maxInstalments: MAX_INSTALMENTS,
    cancelHours: CANCEL_WINDOW_HOURS,
    coverage: formatMoney(INSURANCE_COVERAGE_CENTS),
  };

  return (
    <Screen
      title={t('profile.help.title')}
      subtitle={t('profile.help.subtitle')}
      footer={
        <Button
          icon="chatbubbles"
          label={t('profile.help.contact')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Support' })}
        />
      }
    >
      {TOPICS.map(({ key, icon }) => {
        const isExpanded = key === expandedKey;
        return (
          <Card key={key}>
            <ListRow
              icon={icon}
              title={t(`profile.help.topics.${key}.question`)}
              aria-expanded={isExpanded}
              right={
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
              }
              onPress={() => setExpandedKey(isExpanded ? null : key)}
            />
            {isExpanded && (
              <Text color="textSecondary">{t(`profile.help.topics.${key}.answer`, ruleValues)}</Text>
            )}
          </Card>
        );
      })}
    </Screen>
  );
}
