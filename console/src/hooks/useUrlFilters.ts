import { useSearchParams } from 'react-router';
import type * as z from 'zod';
import { CURSOR_PARAM } from '../api/usePagedQuery';

type FilterSchemas = Record<string, z.ZodType<string | undefined>>;
type Filters<Schemas extends FilterSchemas> = { [Name in keyof Schemas]?: z.output<Schemas[Name]> };

/** Keeps filters in the query string. An invalid value reads as undefined, and a change resets paging. */
export function useUrlFilters<Schemas extends FilterSchemas>(schemas: Schemas) {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(
    Object.entries(schemas).map(([name, schema]) => [
      name,
      schema.safeParse(searchParams.get(name) ?? undefined).data,
    ]),
  ) as Filters<Schemas>;

  function setFilters(changes: Filters<Schemas>): void {
    // `searchParams` lags behind the address bar until React commits the previous navigation.
    const currentEntries = [...new URLSearchParams(window.location.search)];
    const nextParams = new URLSearchParams(currentEntries.filter(([name]) => !name.startsWith(CURSOR_PARAM)));
    for (const [name, value] of Object.entries<string | undefined>(changes)) {
      if (value) nextParams.set(name, value);
      else nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [filters, setFilters] as const;
}
