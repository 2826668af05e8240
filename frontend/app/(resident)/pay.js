import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PaymentResult from '@/components/money/PaymentResult';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import LoadingState from '@/components/ui/LoadingState';
import QueryState from '@/components/ui/QueryState';
import Screen from '@/components/ui/Screen';
import { usePayment } from '@/hooks/money/usePayment';
import { openLink } from '@/services/device/links';
import PaymentPage from '@/services/device/PaymentPage';
import { showToast } from '@/stores/feedback';
import styles from '@/styles/resident/pay.styles';

function OpenPayment({ url, onLeave }) {
  const { t } = useTranslation('money');
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(false);
  const inBrowser = { label: t('payment.inBrowser'), onPress: () => openLink(url) };

  function reload() {
    setFailed(false);
    setAttempt(attempt + 1);
  }

  // The web view doesn't trust the state's root certificate, which the payer's browser may.
  if (failed) {
    return (
      <Screen title={t('payment.title')} onBack={onLeave} centered>
        <EmptyState icon="cloud-offline" title={t('payment.pageFailed')} text={t('payment.pageFailedText')} />
        <Button icon="open-outline" {...inBrowser} />
        <Button variant="secondary" label={t('retry')} onPress={reload} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('payment.title')}
      onBack={onLeave}
      scroll={false}
      action={{ icon: 'refresh', label: t('payment.reload'), onPress: reload }}
      footer={<Button variant="ghost" icon="open-outline" {...inBrowser} />}
    >
      <PaymentPage
        key={attempt}
        url={url}
        label={t('payment.page')}
        style={styles.page}
        onMissingApp={() => showToast(t('payment.missingApp'), { tone: 'danger' })}
        onFailure={() => setFailed(true)}
        onEnded={reload}
      />
    </Screen>
  );
}

export default function Pay() {
  const { t } = useTranslation('money');
  const { poll, refusal, isOrder, retry, leave } = usePayment();
  const isPending = poll.data?.status === 'pending';
  if (isPending && poll.data.url) return <OpenPayment url={poll.data.url} onLeave={leave} />;

  const actions = {
    leaveLabel: t(isOrder ? 'payment.toRequest' : 'payment.toBill'),
    onLeave: leave,
    onRetry: retry,
  };
  return (
    <Screen title={t('payment.title')} onBack={leave} centered>
      {refusal ? (
        <PaymentResult refusal={refusal} {...actions} />
      ) : (
        <QueryState query={poll}>
          {(payment) => (isPending ? <LoadingState /> : <PaymentResult payment={payment} {...actions} />)}
        </QueryState>
      )}
    </Screen>
  );
}
