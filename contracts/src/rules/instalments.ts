export const MAX_INSTALMENTS = 36;

/** Restrictions of a payment vendor that does not accept every count from 1 to 36. */
export interface InstalmentLimits {
  maxInstalments: number;
  minInstalmentCents: number;
}

/** The instalment to display. The amount charged is always `totalCents`. */
export function getInstalmentCents(totalCents: number, instalmentCount: number): number {
  return Math.ceil(totalCents / instalmentCount);
}

export function getMaxInstalments(totalCents: number, limits?: InstalmentLimits | null): number {
  if (!limits) return MAX_INSTALMENTS;
  const countAtMinimum = Math.floor(totalCents / limits.minInstalmentCents);
  return Math.max(1, Math.min(MAX_INSTALMENTS, limits.maxInstalments, countAtMinimum));
}
