import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { refreshBills } from '@/services/money/bills';
import { onForegroundChange } from '@/services/device/foreground';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { goBack } from '@/services/navigation';
import { orderQuery } from '@/services/money/orders';
import { paymentQuery, startPayment } from '@/services/money/payments';

// Given with each call, so that it doesn't run once the payer has left the screen.
const FOLLOW = { onSuccess: (paymentId) => router.setParams({ paymentId }) };

function useOutcome(payment) {
  const { status, apartmentId } = payment ?? {};
  useEffect(() => {
    if (!status || status === 'pending') return;
    refreshBills(apartmentId);
    (status === 'succeeded' ? hapticSuccess : hapticError)();
  }, [status, apartmentId]);
}

/** Pays for the route's `billId` or `orderId`. The payment's id joins the route, so a reload starts no other. */
export function usePayment() {
  const { billId, orderId, paymentId } = useLocalSearchParams();
  const { mutate: start, error: refusal } = useMutation({
    mutationFn: () => startPayment({ billId, orderId }),
  });
  const poll = useQuery({ ...paymentQuery(paymentId), enabled: Boolean(paymentId) });
  const order = useQuery({ ...orderQuery(orderId), enabled: Boolean(orderId) }).data;
  const { refetch } = poll;

  useEffect(() => {
    if (!paymentId) return start(undefined, FOLLOW);
    // The payer may be back from a bank app.
    return onForegroundChange((isBack) => isBack && refetch());
  }, [paymentId, start, refetch]);

  useOutcome(poll.data);

  function leave() {
    if (billId) router.dismissTo(`/bills/${billId}`);
    else if (order) router.dismissTo(`/requests/${order.requestId}`);
    else goBack();
  }

  function retry() {
    if (paymentId) router.setParams({ paymentId: undefined });
    else start(undefined, FOLLOW);
  }

  return { poll, refusal, isOrder: Boolean(orderId), retry, leave };
}
