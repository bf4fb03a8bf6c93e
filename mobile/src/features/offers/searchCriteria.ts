import type { Category } from '@buriti/contracts/api/offers';
import type { Coordinates } from '@buriti/contracts/rules/distance';

/** An undefined filter matches every offer. */
export interface SearchFilters {
  category?: Category;
  city?: string;
}

export interface SearchCriteria extends SearchFilters {
  text: string;
  /** Sorts by distance from this position. Null sorts by price. */
  sortOrigin: Coordinates | null;
}
