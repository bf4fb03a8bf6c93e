import type { StaffRole } from '@buriti/contracts/staff/session';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export interface FeatureRoute {
  path: string;
  /** The roles that may open the page. The server checks each call again. */
  roles: StaffRole[];
  /** Adds the page to the sidebar. */
  menu?: { labelKey: ParseKeys; icon: LucideIcon };
  loadPage: () => Promise<ComponentType>;
}
