import type { Booking } from '@buriti/contracts/api/bookings';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateTopic } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useApi } from '../../../api/useApi';
import { useDevice } from '../../../providers/environment';
import { createPaymentGateway } from '../paymentGateway';

const POLL_INTERVAL_MS = 2_500;

/** Opens the hosted form, and polls the server for the outcome: the browser's own result is not reliable. */
export function usePayment(booking: Booking) {
  const gateway = createPaymentGateway(useApi());
  const queryClient = useQueryClient();
  const { links } = useDevice();
  const isAwaitingGateway = booking.payment?.status === 'pending';
  const refreshBookings = () => void invalidateTopic(queryClient, 'bookings');

  useQuery({
    queryKey: [...queryKeys.paymentStatus, booking.payment?.id],
    enabled: isAwaitingGateway,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    async queryFn() {
      const status = await gateway.getStatus(booking.id);
      if (status !== 'pending') refreshBookings();
      return status;
    },
  });

  // The cleanup closes the form once the payment settles or the screen unmounts.
  useEffect(() => (isAwaitingGateway ? links.closeHostedForm : undefined), [isAwaitingGateway, links]);

  const formMutation = useMutation({
    mutationFn: (url: string) => links.openHostedForm(url),
    onSettled: refreshBookings,
  });
  const paymentMutation = useMutation({
    mutationFn: (instalments: number) => gateway.createPayment(booking.id, instalments),
    onSettled: refreshBookings,
  });

  function startPayment(instalments: number): void {
    // A callback passed to mutate() is skipped after unmount, so the form never opens over another screen.
    paymentMutation.mutate(instalments, { onSuccess: (url) => formMutation.mutate(url) });
  }

  return {
    startPayment,
    isStarting: paymentMutation.isPending,
    isAwaitingGateway,
    error: paymentMutation.error ?? formMutation.error,
  };
}
