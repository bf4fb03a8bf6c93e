import type { FieldErrors } from './fieldErrors';

/** Stable error codes, each with its HTTP status and default message. Clients branch on the code. */
export const ERRORS = {
  invalid_input: [400, 'The request has invalid fields.'],
  malformed_request: [400, 'The request could not be parsed.'],
  signed_out: [401, 'The session token is missing, expired or revoked.'],
  forbidden: [403, 'The role of the caller does not allow this call.'],
  not_found: [404, 'The resource does not exist.'],
  already_exists: [409, 'A record with the same unique value exists.'],
  in_use: [409, 'Other records reference this record.'],
  invalid_state: [409, 'The current status of the resource does not allow this call.'],
  idempotency_conflict: [409, 'The Idempotency-Key was already used with a different request.'],
  body_too_large: [413, 'The request body exceeds the size limit.'],
  unsupported_media_type: [415, 'The Content-Type of the request is not supported by this call.'],
  rate_limited: [429, 'The rate limit was exceeded. Retry after the Retry-After interval.'],
  internal_error: [500, 'The server failed to process the request.'],
  database_unavailable: [503, 'The database is unavailable.'],
  mail_unavailable: [503, 'The SMTP server is unavailable.'],
  storage_unavailable: [503, 'The file storage is unavailable.'],
  gateway_unavailable: [503, 'The payment gateway is unavailable.'],
  payments_unavailable: [503, 'Payments are not available: no payment gateway is configured.'],

  not_eligible: [403, "Your company hasn't activated you yet."],
  code_incorrect: [400, 'The one-time code is incorrect.'],
  code_expired: [400, 'The one-time code has expired, was used or has no attempts left.'],
  profile_required: [403, 'The member has no profile. Call PUT /me first.'],
  membership_inactive: [403, 'The eligibility row of the member is inactive.'],

  slot_full: [409, 'The slot has no free seat.'],
  slot_unavailable: [409, 'The slot has started or was cancelled.'],
  offer_unavailable: [409, 'The offer is inactive or hidden.'],
  price_changed: [409, 'The price of the offer changed after the booking was created.'],
  hold_limit_reached: [409, 'The member already has the maximum number of live holds.'],
  insurance_unavailable: [400, 'The offer is not eligible for surgical insurance.'],
  already_paid: [409, 'The booking is already paid.'],
  cancel_window_closed: [409, 'The slot starts in less than 24 hours.'],
  voucher_used: [409, 'The voucher was already used.'],
  capacity_below_booked: [409, 'The capacity is lower than the number of booked and held seats.'],

  file_too_large: [413, 'The file exceeds the size limit.'],
  file_type_unsupported: [415, 'The file type is not supported.'],
  file_corrupt: [400, 'The file is damaged and cannot be decoded.'],
  file_password_protected: [400, 'The file is protected by a password.'],
  too_many_pixels: [413, 'The image exceeds the pixel limit.'],
  too_many_pages: [400, 'A referral submission holds at most 5 pages.'],
  referral_empty: [400, 'A referral submission needs at least one file.'],
  referral_claimed: [409, 'Another analyst has claimed the referral.'],

  last_admin: [409, 'At least one active admin must remain.'],
  import_unreadable: [400, 'The import file cannot be read.'],
  confirmation_required: [409, 'The number of affected records must be confirmed.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorResponse {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}
