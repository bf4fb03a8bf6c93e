import type { ConceptDefinition } from './concept';

export const BODY_PART_CONCEPTS: ConceptDefinition[] = [];
export const SERVICE_CONCEPTS: ConceptDefinition[] = [
  { terms: 'cardiologista, cardiologia', aliases: 'cardiologist, médico do coração' },
];
