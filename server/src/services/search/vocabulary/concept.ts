/** One meaning. Each field is a comma-separated list of phrases, in which word order does not matter. */
export interface ConceptDefinition {
  /** Equivalent names. Each one finds services that are named with any of them. */
  terms?: string;
  /** What patients type. They find the same services as `terms`, and are not looked for in service names. */
  aliases?: string;
  /** Other services that the concept finds. These phrases may use the `terms` of other concepts. */
  related?: string;
  /** Broader services, shown only when no closer one is on offer. */
  fallback?: string;
  /** Services that share a word with the concept and mean something else. They rank last. */
  unrelated?: string;
}
