import type { OfferInput } from '@buriti/contracts/staff/catalogue';
import type { DatabaseContext } from '../../context';
import { mapConstraintErrors } from '../../db/mapConstraintErrors';
import type { Actor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { getStaffOffer } from './readOffers';

/** Bookings and vouchers belong to the offer's provider, so the provider is set only on creation. */
type OfferChanges = Omit<OfferInput, 'providerId'>;

const rethrowAsFieldError = mapConstraintErrors({
  offers_code_key: { code: 'taken' },
  offers_provider_id_fkey: { providerId: 'not_found' },
});

function buildColumns(input: OfferChanges) {
  return {
    code: input.code,
    category: input.category,
    name: input.name,
    specialty: input.specialty,
    description: input.description,
    prep_notes: input.prepNotes,
    private_price_cents: input.privatePriceCents,
    member_price_cents: input.memberPriceCents,
    financeable: input.financeable,
    surgery_type_code: input.surgeryTypeCode,
    tuss_code: input.tussCode,
    walk_in: input.walkIn,
  };
}

function pickPrices({ privatePriceCents, memberPriceCents }: OfferChanges) {
  return { privatePriceCents, memberPriceCents };
}

export function createOffer(
  { db, clock }: DatabaseContext,
  actor: Actor,
  input: OfferInput,
  idempotency: Idempotency | null,
) {
  return db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (!isReplay) {
      await trx('offers')
        .insert({ id, provider_id: input.providerId, ...buildColumns(input) })
        .catch(rethrowAsFieldError);
      const details = pickPrices(input);
      await recordAudit(trx, clock, { actor, action: 'create', targetType: 'offer', targetId: id, details });
    }
    return getStaffOffer(trx, id);
  });
}

export function updateOffer({ db, clock }: DatabaseContext, actor: Actor, id: string, input: OfferChanges) {
  return db.transaction(async (trx) => {
    await trx('offers').where({ id }).update(buildColumns(input)).catch(rethrowAsFieldError);
    const details = pickPrices(input);
    await recordAudit(trx, clock, { actor, action: 'update', targetType: 'offer', targetId: id, details });
    return getStaffOffer(trx, id);
  });
}

export function setOfferActive({ db, clock }: DatabaseContext, actor: Actor, id: string, active: boolean) {
  return db.transaction(async (trx) => {
    await trx('offers').where({ id }).update({ active });
    const details = { active };
    await recordAudit(trx, clock, { actor, action: 'update', targetType: 'offer', targetId: id, details });
    return getStaffOffer(trx, id);
  });
}
