export interface TestCard {
  number: string;
  description: string;
  outcome: 'approved' | 'declined' | 'late';
  declineReason?: string;
}

export const LATE_APPROVAL_SECONDS = 20;

export const TEST_CARDS = {
  approved: { number: '4242 4242 4242 4242', description: 'Approves', outcome: 'approved' },
  declined: {
    number: '4000 0000 0000 0002',
    description: 'Declines: insufficient funds',
    outcome: 'declined',
    declineReason: 'Saldo insuficiente',
  },
  expired: {
    number: '4000 0000 0000 0069',
    description: 'Declines: expired card',
    outcome: 'declined',
    declineReason: 'Cartão vencido',
  },
  late: {
    number: '4000 0000 0000 0077',
    description: `Approves after ${LATE_APPROVAL_SECONDS} seconds`,
    outcome: 'late',
  },
} as const satisfies Record<string, TestCard>;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function findTestCard(cardNumber: string): TestCard | undefined {
  return Object.values(TEST_CARDS).find((card) => extractDigits(card.number) === extractDigits(cardNumber));
}
