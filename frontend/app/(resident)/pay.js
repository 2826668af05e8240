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
  return (
    <Screen
      title={t('payment.title')}
      onBack={onLeave}
      scroll={false}
      footer={
        <Button
          variant="ghost"
          icon="open-outline"
          label={t('payment.inBrowser')}
          onPress={() => openLink(url)}
        />
      }
    >
      <PaymentPage
        url={url}
        label={t('payment.page')}
        style={styles.page}
        onMissingApp={() => showToast(t('payment.missingApp'), { tone: 'danger' })}
        renderFailure={(reload) => (
          <EmptyState
            icon="cloud-offline"
            title={t('payment.pageFailed')}
            text={t('payment.pageFailedText')}
            action={{ label: t('retry'), onPress: reload }}
          />
        )}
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
