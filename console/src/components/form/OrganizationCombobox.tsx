import { organizationApi } from '@buriti/contracts/staff/organizations';
import { buildQueryOptions } from '../../api/useApiQuery';
import { RemoteCombobox } from './RemoteCombobox';
import type { ComboboxControlProps } from './SearchCombobox';

const ENDPOINTS = {
  provider: organizationApi.listProviderOptions,
  employer: organizationApi.listEmployerOptions,
};

export type OrganizationKind = keyof typeof ENDPOINTS;

export function OrganizationCombobox({ kind, ...props }: ComboboxControlProps & { kind: OrganizationKind }) {
  return (
    <RemoteCombobox
      {...props}
      buildQuery={(query) => buildQueryOptions(ENDPOINTS[kind], { query })}
      getDetail={(organization) => organization.detail}
    />
  );
}
