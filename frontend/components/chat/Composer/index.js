import { LIMITS } from '@ras/rules/limits';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import PhotoPicker from '@/components/photos/PhotoPicker';
import Field from '@/components/ui/Field';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import { useComposer } from '@/hooks/chat/useComposer';
import { useCramped } from '@/hooks/useCramped';
import { errorText } from '@/services/format';
import styles from './styles';

const IS_WEB = Platform.OS === 'web';

// A touch keyboard has no Shift+Enter, so there Enter starts a new line.
const isSendKey = ({ key, shiftKey, isComposing }) =>
  IS_WEB && key === 'Enter' && !shiftKey && !isComposing && globalThis.matchMedia('(pointer: fine)').matches;

export default function Composer({ thread, asStaff }) {
  const { t } = useTranslation('chat');
  const { id, draft, change, isTooLong, canSend, send, error } = useComposer(thread, asStaff);
  const cramped = useCramped();
  const hasPhoto = draft.photos.length > 0;

  function sendOnEnter(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {error && <Notice tone="danger" text={errorText(error, 'chat')} />}
      {(draft.attaching || hasPhoto) && (
        <PhotoPicker id={id} value={draft.photos} onChange={(photos) => change({ photos })} />
      )}
      <View style={styles.row}>
        <IconButton
          icon={draft.attaching && !hasPhoto ? 'close' : 'camera-outline'}
          label={t('attach')}
          aria-expanded={draft.attaching}
          disabled={hasPhoto}
          onPress={() => change({ attaching: !draft.attaching })}
          style={styles.button}
        />
        <Field
          multiline
          rows={IS_WEB ? 1 : undefined}
          aria-label={t('message')}
          placeholder={t(cramped ? 'messageShort' : 'message')}
          value={draft.text}
          onChangeText={(text) => change({ text })}
          onKeyPress={sendOnEnter}
          error={isTooLong && t('tooLong', { limit: LIMITS.chatMessage })}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('send')}
          disabled={!canSend}
          onPress={send}
          style={styles.button}
        />
      </View>
    </>
  );
}
