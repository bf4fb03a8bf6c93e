export interface SeedService {
  /** Unique among the services of one provider. */
  code: string;
  name: string;
  specialty?: string;
  /** A typical private price. Each provider's price varies around it. */
  privatePriceCents: number;
  description: string;
  prepNotes: string;
  tussCode?: string;
  surgeryTypeCode?: string;
  /** Defaults to true for surgeries only. */
  financeable?: boolean;
  /** Defaults to true for lab exams only. */
  walkIn?: boolean;
}
