import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/services/device/foreground';
import { hapticError, hapticSuccess } from '@/services/device/haptics';
import { refreshAccount, refreshMoney } from '@/services/money/bills';
import { orderQuery } from '@/services/money/orders';
import { paymentQuery, startPayment } from '@/services/money/payments';
import { goBack } from '@/services/navigation';

function useOutcome(payment) {
  const { status, apartmentId } = payment ?? {};
  useEffect(() => {
    if (!status || status === 'pending') return;
    refreshAccount({ apartmentId });
    (status === 'succeeded' ? hapticSuccess : hapticError)();
  }, [status, apartmentId]);
}

/**
 * Pays for the route's `billId` or `orderId`, if it still costs the `amountKop` that the payer saw. The payment's id
 * joins the route, so a reload starts no other.
 */
export function usePayment() {
  const { billId, orderId, amountKop, paymentId } = useLocalSearchParams();
  const [refusal, setRefusal] = useState(null);
  const poll = useQuery({ ...paymentQuery(paymentId), enabled: Boolean(paymentId) });
  const order = useQuery({ ...orderQuery(orderId), enabled: Boolean(orderId) }).data;
  const { refetch } = poll;

  useEffect(() => {
    // The payer may be back from a bank app.
    if (paymentId) return onForegroundChange((isBack) => isBack && refetch());
    if (refusal) return refreshMoney();
    let isOnScreen = true;
    startPayment({ billId, orderId, amountKop: Number(amountKop) || undefined }).then(
      (id) => isOnScreen && router.setParams({ paymentId: id }),
      setRefusal,
    );
    return () => {
      isOnScreen = false;
    };
  }, [billId, orderId, amountKop, paymentId, refusal, refetch]);

  useOutcome(poll.data);

  function leave() {
    if (billId) router.dismissTo(`/bills/${billId}`);
    else if (order) router.dismissTo(`/requests/${order.requestId}`);
    else goBack();
  }

  function retry() {
    setRefusal(null);
    router.setParams({ paymentId: undefined });
  }

  return { poll, refusal, isOrder: Boolean(orderId), retry, leave };
}
