export const MAX_DISCOUNT_PERCENT = 90;
export const INSURANCE_COVERAGE_CENTS = 15_000_000;
/** R$ 10 million. A price plus a premium then fits a PostgreSQL integer. */
export const MAX_PRICE_CENTS = 1_000_000_000;

export function getDiscountPercent(privatePriceCents: number, memberPriceCents: number): number {
  if (memberPriceCents >= privatePriceCents) return 0;
  // Multiplying first keeps exact halves, such as 28.5, exact in floating point.
  const percent = Math.round(((privatePriceCents - memberPriceCents) * 100) / privatePriceCents);
  return Math.min(percent, MAX_DISCOUNT_PERCENT);
}

const DECIMAL_OPTIONS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const numberFormats: Record<string, Intl.NumberFormat> = {};

/** Formats cents as reais: "R$ 1.234,50" in pt-BR, "R$ 1,234.50" in en, with a no-break space. */
export function formatMoney(cents: number, locale: string): string {
  const numberFormat = (numberFormats[locale] ??= new Intl.NumberFormat(locale, DECIMAL_OPTIONS));
  return `${cents < 0 ? '-' : ''}R$\u00a0${numberFormat.format(Math.abs(cents) / 100)}`;
}
