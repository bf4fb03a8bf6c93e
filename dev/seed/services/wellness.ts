import type { SeedService } from './seedService';

const LIGHT_CLOTHES = 'Use roupa leve e evite refeições pesadas na hora anterior.';

export const WELLNESS_SERVICES: SeedService[] = [
  {
    code: 'ACUPUNTURA',
    name: 'Sessão de acupuntura',
    specialty: 'Acupuntura',
    privatePriceCents: 17_000,
    description: 'Sessão de 45 minutos, com agulhas descartáveis.',
    prepNotes: LIGHT_CLOTHES,
  },
  {
    code: 'MASSAGEM',
    name: 'Massagem relaxante',
    specialty: 'Massoterapia',
    privatePriceCents: 18_000,
    description: 'Uma hora de massagem no corpo todo, para aliviar a tensão muscular.',
    prepNotes: LIGHT_CLOTHES,
  },
  {
    code: 'LIMPEZA',
    name: 'Limpeza de pele profunda',
    specialty: 'Estética',
    privatePriceCents: 21_000,
    description: 'Higienização, extração de cravos e máscara calmante.',
    prepNotes: 'Evite sol e ácidos no rosto nos três dias anteriores.',
  },
  {
    code: 'DRENAGEM',
    name: 'Drenagem linfática',
    specialty: 'Estética',
    privatePriceCents: 16_000,
    description: 'Massagem manual suave, de 50 minutos, para reduzir o inchaço.',
    prepNotes: LIGHT_CLOTHES,
  },
  {
    code: 'PILATES',
    name: 'Aula individual de pilates',
    specialty: 'Fisioterapia',
    privatePriceCents: 13_000,
    description: 'Aula em aparelhos com fisioterapeuta, com avaliação postural.',
    prepNotes: 'Use roupa de ginástica e meias antiderrapantes.',
  },
  {
    code: 'TOXINA',
    name: 'Aplicação de toxina botulínica',
    specialty: 'Estética',
    privatePriceCents: 160_000,
    description: 'Suaviza as rugas da testa e ao redor dos olhos. Inclui o retoque em 15 dias.',
    prepNotes: 'Vá sem maquiagem e não programe exercícios para o mesmo dia.',
    financeable: true,
  },
];
