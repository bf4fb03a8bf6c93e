import { agendaApi } from '@buriti/contracts/staff/agenda';
import { buildQueryOptions } from '../../../api/useApiQuery';
import { RemoteCombobox } from '../../../components/form/RemoteCombobox';
import type { ComboboxControlProps } from '../../../components/form/SearchCombobox';

/** Searches the offers of `providerId` that are booked by slot. */
export function OfferCombobox({ providerId, ...props }: ComboboxControlProps & { providerId: string }) {
  return (
    <RemoteCombobox
      {...props}
      buildQuery={(query) => buildQueryOptions(agendaApi.listOfferOptions, { params: { providerId }, query })}
      getDetail={(offer) => offer.code}
    />
  );
}
