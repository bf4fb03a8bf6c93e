import type { Knex } from 'knex';
import { CARDIOVASCULAR_SURGERY_TYPES } from './surgeryTypes/cardiovascular';
import { COLORECTAL_SURGERY_TYPES } from './surgeryTypes/colorectal';
import { GENERAL_SURGERY_TYPES } from './surgeryTypes/general';
import { GYNAECOLOGY_SURGERY_TYPES } from './surgeryTypes/gynaecology';
import { HEAD_AND_NECK_SURGERY_TYPES } from './surgeryTypes/headAndNeck';
import { NEUROSURGERY_TYPES } from './surgeryTypes/neurosurgery';
import { OPHTHALMOLOGY_SURGERY_TYPES } from './surgeryTypes/ophthalmology';
import { ORTHOPAEDIC_SURGERY_TYPES } from './surgeryTypes/orthopaedics';
import { PLASTIC_SURGERY_TYPES } from './surgeryTypes/plastic';
import { THORACIC_SURGERY_TYPES } from './surgeryTypes/thoracic';
import { UROLOGY_SURGERY_TYPES } from './surgeryTypes/urology';

/** Each maps a code to a name. Operators' catalogues refer to the codes, so a code must never change. */
const SPECIALTY_LISTS: Record<string, string>[] = [
  CARDIOVASCULAR_SURGERY_TYPES,
  COLORECTAL_SURGERY_TYPES,
  GENERAL_SURGERY_TYPES,
  GYNAECOLOGY_SURGERY_TYPES,
  HEAD_AND_NECK_SURGERY_TYPES,
  NEUROSURGERY_TYPES,
  OPHTHALMOLOGY_SURGERY_TYPES,
  ORTHOPAEDIC_SURGERY_TYPES,
  PLASTIC_SURGERY_TYPES,
  THORACIC_SURGERY_TYPES,
  UROLOGY_SURGERY_TYPES,
];

/** Inserts the covered list without premiums. A type becomes insurable once the operator sets its premium. */
export async function up(db: Knex): Promise<void> {
  const entries = SPECIALTY_LISTS.flatMap((namesByCode) => Object.entries(namesByCode));
  await db('surgery_types').insert(entries.map(([code, name]) => ({ code, name })));
}
