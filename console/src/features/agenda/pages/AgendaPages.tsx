import type { ProviderSettings } from '@buriti/contracts/staff/reception';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../components/ui/Tabs';
import { ProviderPage } from '../../reception/components/ProviderPage';
import { ClosedDayList } from '../components/ClosedDayList';
import { JoiningInstructionsForm } from '../components/JoiningInstructionsForm';
import { PatternList } from '../components/PatternList';
import { SlotList } from '../components/SlotList';

function AgendaPage({ Section }: { Section: ComponentType<{ provider: ProviderSettings }> }) {
  const { t } = useTranslation();
  return (
    <ProviderPage title={t('agenda.title')}>
      {(provider) => (
        <>
          <Tabs
            label={t('agenda.sections')}
            tabs={[
              { to: `/agenda?providerId=${provider.id}`, label: t('agenda.slots.title') },
              { to: `/agenda/patterns?providerId=${provider.id}`, label: t('agenda.patterns.title') },
              { to: `/agenda/closed-days?providerId=${provider.id}`, label: t('agenda.closedDays.title') },
              { to: `/agenda/telemedicine?providerId=${provider.id}`, label: t('agenda.telemedicine.title') },
            ]}
          />
          <Section provider={provider} />
        </>
      )}
    </ProviderPage>
  );
}

export const SlotsPage = () => <AgendaPage Section={SlotList} />;
export const PatternsPage = () => <AgendaPage Section={PatternList} />;
export const ClosedDaysPage = () => <AgendaPage Section={ClosedDayList} />;
export const TelemedicinePage = () => <AgendaPage Section={JoiningInstructionsForm} />;
