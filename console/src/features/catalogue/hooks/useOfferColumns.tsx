import { staffOfferApi, type StaffOffer } from '@buriti/contracts/staff/catalogue';
import { Eye, EyeOff, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { useApiMutation } from '../../../api/useApiMutation';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { IconButton } from '../../../components/ui/IconButton';
import { LinkButton } from '../../../components/ui/LinkButton';
import { useFormat } from '../../../hooks/useFormat';
import { VisibilityBadge } from '../components/VisibilityBadge';

export function useOfferColumns(onEdit: (offer: StaffOffer) => void): Column<StaffOffer>[] {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const setActive = useApiMutation(staffOfferApi.setOfferActive, {
    invalidates: [staffOfferApi.listOffers],
    onSuccess: ({ data: offer }) =>
      toast.success(
        offer.visibility === 'inactive'
          ? t('catalogue.offers.deactivated')
          : t('catalogue.offers.reactivated'),
      ),
  });

  function renderActions(offer: StaffOffer) {
    const { id, name, providerId } = offer;
    const isActive = offer.visibility !== 'inactive';
    return (
      <RowActions>
        {!offer.walkIn && (
          <LinkButton
            variant="ghost"
            to={`/agenda?providerId=${providerId}&offerId=${id}`}
            aria-label={t('catalogue.agendaOf', { name })}
          >
            {t('catalogue.agenda')}
          </LinkButton>
        )}
        <IconButton icon={Pencil} label={t('common.editItem', { name })} onClick={() => onEdit(offer)} />
        <IconButton
          icon={isActive ? EyeOff : Eye}
          label={isActive ? t('common.deactivateItem', { name }) : t('common.reactivateItem', { name })}
          onClick={() => setActive.mutate({ params: { id }, body: { active: !isActive } })}
        />
      </RowActions>
    );
  }

  return [
    {
      header: t('catalogue.offers.name'),
      renderCell: ({ name, code, category }) => (
        <TitleCell title={name} detail={`${code} · ${t(`enums.category.${category}`)}`} />
      ),
    },
    {
      header: t('common.provider'),
      renderCell: (offer) => <TitleCell title={offer.providerName} detail={offer.city} />,
    },
    {
      header: t('catalogue.offers.member'),
      align: 'right',
      renderCell: (offer) => (
        <>
          <div className="font-heading font-semibold text-price">{formatMoney(offer.memberPriceCents)}</div>
          <div className="text-xs text-muted">
            {t('catalogue.offers.private')} {formatMoney(offer.privatePriceCents)}
          </div>
        </>
      ),
    },
    { header: t('common.status'), renderCell: (offer) => <VisibilityBadge visibility={offer.visibility} /> },
    { header: t('common.actions'), isHeaderHidden: true, renderCell: renderActions },
  ];
}
