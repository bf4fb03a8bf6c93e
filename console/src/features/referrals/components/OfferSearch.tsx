import type { OfferSummary } from '@buriti/contracts/api/offers';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Square, SquareCheck } from 'lucide-react';
import { useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../../api/client';
import { getQueryKey } from '../../../api/queryKeys';
import { QueryState } from '../../../components/feedback/QueryState';
import { SearchBox } from '../../../components/filters/SearchBox';
import { SelectInput } from '../../../components/form/SelectInput';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useShortcut } from '../shortcuts';
import { OfferSummaryRow } from './OfferSummaryRow';

const FOCUS_STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

interface OfferSearchProps {
  memberCity: string;
  attachedOffers: OfferSummary[];
  onToggle: (offer: OfferSummary) => void;
}

/** The up and down arrows move the focus through the search box and its results. */
function moveFocus(event: KeyboardEvent<HTMLElement>): void {
  const step = FOCUS_STEPS[event.key];
  const targets = [...event.currentTarget.querySelectorAll<HTMLElement>('[type=search], [role=checkbox]')];
  const index = targets.findIndex((target) => target === event.target);
  if (step === undefined || index < 0) return;
  event.preventDefault();
  targets[index + step]?.focus();
}

export function OfferSearch({ memberCity, attachedOffers, onToggle }: OfferSearchProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  // Not in the URL, because the words reveal what the referral asks for.
  const [q, setSearchText] = useState<string>();
  const [city, setCity] = useState<string | undefined>(memberCity);
  const results = useInfiniteQuery({
    queryKey: getQueryKey(staffReferralApi.searchOffers, { query: { q, city } }),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi(staffReferralApi.searchOffers, { query: { q, city, cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.data),
    placeholderData: keepPreviousData,
  });

  useEffect(() => inputRef.current?.focus({ preventScroll: true }), []);
  useShortcut('search', () => {
    inputRef.current?.focus();
    inputRef.current?.select();
  });

  function renderOffers(offers: OfferSummary[]) {
    if (offers.length === 0)
      return <p className="px-2 py-8 text-center text-sm text-muted">{t('referrals.search.empty')}</p>;
    // Keyed by index, so that the focused row stays focused when new results arrive.
    return offers.map((offer, index) => {
      const isAttached = attachedOffers.some(({ id }) => id === offer.id);
      const CheckIcon = isAttached ? SquareCheck : Square;
      return (
        <button
          key={index}
          type="button"
          role="checkbox"
          aria-checked={isAttached}
          tabIndex={index === 0 ? 0 : -1}
          onClick={() => onToggle(offer)}
          className="flex min-h-11 w-full items-center gap-3 rounded-tile px-2 py-1.5 -outline-offset-2 hover:bg-neutral-tint aria-checked:bg-info-tint"
        >
          <CheckIcon className="size-5 shrink-0 text-primary" />
          <OfferSummaryRow offer={offer} />
        </button>
      );
    });
  }

  return (
    <Card>
      <div
        role="search"
        aria-label={t('referrals.search.label')}
        onKeyDown={moveFocus}
        className="flex flex-col gap-2"
      >
        <div className="flex flex-wrap gap-2">
          <div className="grow-4 basis-56">
            <SearchBox
              ref={inputRef}
              label={t('referrals.search.label')}
              value={q}
              onChange={setSearchText}
            />
          </div>
          <div className="grow basis-44">
            <SelectInput
              aria-label={t('referrals.city')}
              value={city ?? ''}
              options={[
                { value: memberCity, label: memberCity },
                { value: '', label: t('referrals.search.allCities') },
              ]}
              onChange={(event) => setCity(event.target.value || undefined)}
            />
          </div>
        </div>
        <div className="h-52 space-y-0.5 overflow-y-auto 2xl:h-80">
          <QueryState query={results}>{renderOffers}</QueryState>
          {results.hasNextPage && (
            <Button
              variant="ghost"
              className="w-full"
              isBusy={results.isFetchingNextPage}
              onClick={() => results.fetchNextPage()}
            >
              {t('referrals.search.more')}
            </Button>
          )}
        </div>
        <p className="hidden text-xs text-muted sm:block">{t('referrals.search.hint')}</p>
      </div>
    </Card>
  );
}
