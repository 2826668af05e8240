import { formatPhone } from '@ras/rules/phone';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PhotoThumb from '@/components/photos/PhotoThumb';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import Stack from '@/components/ui/Stack';
import Text from '@/components/ui/Text';
import { errorText, formatTime } from '@/services/format';
import { staffFormPath } from '@/services/requests';
import { confirm } from '@/stores/feedback';
import styles from './styles';

const STATES = {
  queued: { icon: 'time-outline', tone: 'warning' },
  sending: { icon: 'arrow-up-circle-outline', tone: 'neutral' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  sent: { icon: 'checkmark', tone: 'neutral' },
  read: { icon: 'checkmark-done', tone: 'brand' },
};

function Refusal({ bubble: { clientId, error }, onRetry, onDiscard }) {
  const { t } = useTranslation('chat');
  async function discard() {
    if (await confirm({ title: t('discard'), confirmLabel: t('delete'), destructive: true }))
      onDiscard(clientId);
  }
  return (
    <>
      <Text variant="small" tone="danger" role="alert">
        {errorText(error, 'chat')}
      </Text>
      <Stack row gap="sm">
        <Button compact variant="secondary" label={t('retry')} onPress={() => onRetry(clientId)} />
        <Button compact variant="ghost" label={t('delete')} onPress={discard} />
      </Stack>
    </>
  );
}

/** Staff see their colleagues' messages on their own side. */
export default function Bubble({ bubble, userId, asStaff, ...actions }) {
  const { t } = useTranslation('chat');
  const { fromStaff, senderId, senderPhone, text, photoKey, photoName, sentAt, state } = bubble;
  const isMine = senderId === userId && fromStaff === asStaff;
  const isOurs = asStaff ? fromStaff : isMine;
  const author = [
    t(fromStaff ? 'roles.dispatcher' : 'roles.resident'),
    asStaff && senderPhone && formatPhone(senderPhone),
  ];

  const openRequest = () =>
    router.push(staffFormPath({ apartmentId: bubble.apartmentId, messageId: bubble.id }));

  return (
    <View style={[styles.line, isOurs && styles.ourLine]}>
      <View style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}>
        {!isMine && (
          <Text variant="smallLabel" tone={fromStaff ? 'brand' : 'info'}>
            {author.filter(Boolean).join(' · ')}
          </Text>
        )}
        {photoKey || photoName ? (
          <PhotoThumb name={photoName} photoKey={photoKey} style={styles.photo} />
        ) : null}
        {text ? <Text selectable>{text}</Text> : null}
        <View style={styles.footer}>
          <Text variant="small" tone="neutral">
            {formatTime(sentAt)}
          </Text>
          {(isOurs || bubble.error) && (
            <View style={styles.state}>
              <Icon name={STATES[state].icon} tone={STATES[state].tone} size={16} />
              <Text variant="small" tone={STATES[state].tone}>
                {t(`states.${state}`)}
              </Text>
            </View>
          )}
        </View>
        {bubble.error && <Refusal bubble={bubble} {...actions} />}
      </View>
      {asStaff && !fromStaff && bubble.id ? (
        <IconButton
          variant="ghost"
          tone="neutral"
          icon="construct-outline"
          label={t('toRequest')}
          onPress={openRequest}
        />
      ) : null}
    </View>
  );
}
