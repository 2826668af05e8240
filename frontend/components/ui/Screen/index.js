import { View } from 'react-native';
import AboveKeyboard from '@/components/ui/AboveKeyboard';
import FormScroll from '@/components/ui/FormScroll';
import OfflineStrip from '@/components/ui/OfflineStrip';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useBackButton } from '@/services/device/back-button';
import { useSession } from '@/stores/session';
import { sizes, space } from '@/styles/theme';
import Header from './Header';
import { PageInsets, usePageFrame } from './insets';
import styles from './styles';

export default function Screen({
  title,
  subtitle,
  back,
  onBack,
  action,
  header,
  footer,
  wide,
  centered,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}) {
  useBackButton(onBack);
  const { inTabs, safeArea, gutter, covered } = usePageFrame();
  const signedIn = useSession((session) => session.status === 'signedIn');
  const refreshControl = useRefreshControl(onRefresh);
  const column = [styles.column, { maxWidth: wide ? sizes.widePage : sizes.page, paddingHorizontal: gutter }];
  const bottom = footer ? space.md : covered + space.lg;

  return (
    <AboveKeyboard style={styles.page}>
      <View
        role="main"
        style={[
          styles.fill,
          { paddingTop: safeArea.top, paddingLeft: safeArea.left, paddingRight: safeArea.right },
        ]}
      >
        {signedIn && <OfflineStrip />}
        <View style={column}>
          {header ??
            (title !== undefined && (
              <Header {...{ title, subtitle, onBack, action }} back={back ?? !inTabs} />
            ))}
        </View>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={[
              column,
              styles.content,
              centered && styles.centered,
              { paddingBottom: bottom },
            ]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={[column, styles.fill, styles.content]}>
            <PageInsets value={{ gutter, bottom }}>{children}</PageInsets>
          </View>
        )}
        {footer ? (
          <View style={[column, styles.footer, { paddingBottom: covered + space.ms }]}>{footer}</View>
        ) : null}
      </View>
    </AboveKeyboard>
  );
}
