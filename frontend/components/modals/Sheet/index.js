import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FeedbackHost from '@/components/modals/FeedbackHost';
import Overlay from '@/components/modals/Overlay';
import AboveKeyboard from '@/components/ui/AboveKeyboard';
import FormScroll from '@/components/ui/FormScroll';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useFeedback } from '@/stores/feedback';
import { sizes, space } from '@/styles/theme';
import styles from './styles';

/** Rises from the bottom of a phone, and stands in the middle of a desk's screen. */
export default function Sheet({ visible, onClose, title, footer, children }) {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const atDesk = useWindowDimensions().width > sizes.page;
  const underDialog = useFeedback((feedback) => feedback.dialog !== null);
  if (!visible) return null;
  return (
    <Overlay
      label={title}
      // On a phone the dialog is drawn inside this sheet; on the web it stands beside it.
      aria-hidden={underDialog && Platform.OS === 'web'}
      onClose={onClose}
    >
      <AboveKeyboard style={[styles.stage, atDesk && styles.stageAtDesk]}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={styles.scrim}
        />
        <View
          style={[
            styles.sheet,
            atDesk && styles.sheetAtDesk,
            { marginTop: safeArea.top + space.lg, paddingBottom: safeArea.bottom + space.md },
          ]}
        >
          {!atDesk && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton variant="ghost" icon="close" label={t('close')} onPress={onClose} />
          </View>
          <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </AboveKeyboard>
      <FeedbackHost />
    </Overlay>
  );
}
