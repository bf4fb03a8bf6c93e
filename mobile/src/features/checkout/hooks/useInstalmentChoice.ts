import type { Booking } from '@buriti/contracts/api/bookings';
import { getMaxInstalments } from '@buriti/contracts/rules/instalments';
import { create } from 'zustand';
import { usePaymentOptions } from '../../offers/hooks/usePaymentOptions';

// Kept outside the screen, so that the choice survives going back to change the slot or patient.
const useChoicesByOffer = create<Record<string, number>>(() => ({}));

export function useInstalmentChoice({ memberId, offerId, payment, totalCents }: Booking) {
  const choiceKey = `${memberId}:${offerId}`;
  const chosenCount = useChoicesByOffer((choices) => choices[choiceKey]);
  const maxInstalments = getMaxInstalments(totalCents, usePaymentOptions().data?.limits);
  return {
    instalments: Math.min(chosenCount ?? payment?.instalments ?? 1, maxInstalments),
    maxInstalments,
    setInstalments: (count: number) => useChoicesByOffer.setState({ [choiceKey]: count }),
  };
}
