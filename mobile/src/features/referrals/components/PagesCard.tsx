import type { ReferralFile, ReferralSummary } from '@buriti/contracts/api/referrals';
import type { Endpoint } from '@buriti/contracts/endpoint';
import { groupFilesBySubmission, listPages } from '@buriti/contracts/rules/referralPages';
import { spacing } from '@buriti/contracts/tokens';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../../api/useApi';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Text } from '../../../components/ui/Text';
import { PageThumbnail } from './PageThumbnail';
import { PageViewer } from './PageViewer';

const THUMBNAIL_WIDTH = 78;

interface PagesCardProps {
  referral: ReferralSummary;
  /** The member's endpoints or the analyst's. */
  endpoints: Record<'getPage' | 'getThumbnail', Endpoint>;
}

export const PagesCard = memo(function PagesCard(props: PagesCardProps) {
  const { t } = useTranslation();
  const { latestFiles, earlierFiles } = groupFilesBySubmission(props.referral);
  return (
    <SectionCard icon="images" title={t('referrals.pages.title')}>
      <PageGrid {...props} files={latestFiles} labelKey="referrals.pages.open" />
      {earlierFiles.length > 0 && (
        <>
          <Text variant="label" color="textSecondary">
            {t('referrals.pages.earlier')}
          </Text>
          <PageGrid {...props} files={earlierFiles} labelKey="referrals.pages.openEarlier" />
        </>
      )}
    </SectionCard>
  );
});

interface PageGridProps extends PagesCardProps {
  files: ReferralFile[];
  labelKey: 'referrals.pages.open' | 'referrals.pages.openEarlier';
}

function PageGrid({ referral, endpoints, files, labelKey }: PageGridProps) {
  const { t } = useTranslation();
  const api = useApi();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function listSources(endpoint: Endpoint) {
    return listPages(referral.id, files).map((params) => {
      const { url, headers } = api.getRequestTarget(endpoint, params);
      return { uri: url, headers };
    });
  }

  return (
    <View style={styles.grid}>
      {listSources(endpoints.getThumbnail).map((source, index) => (
        <PageThumbnail
          key={source.uri}
          source={source}
          width={THUMBNAIL_WIDTH}
          label={t(labelKey, { number: index + 1 })}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== null && (
        <PageViewer
          sources={listSources(endpoints.getPage)}
          initialIndex={openIndex}
          onDismiss={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
