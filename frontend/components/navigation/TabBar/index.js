import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { tabBarBottom } from '@/components/ui/Screen/insets';
import { useCramped } from '@/hooks/useCramped';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useMe } from '@/hooks/useMe';
import { gradients } from '@/styles/theme';
import styles from './styles';

const ICONS = {
  index: { selected: 'home', usual: 'home-outline' },
  news: { selected: 'newspaper', usual: 'newspaper-outline' },
  meters: { selected: 'speedometer', usual: 'speedometer-outline' },
  chat: { selected: 'chatbubbles', usual: 'chatbubbles-outline' },
  staff: { selected: 'briefcase', usual: 'briefcase-outline' },
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation('home');
  const { data: me } = useMe();
  const keyboardOpen = useKeyboardOpen();
  const cramped = useCramped();
  if (keyboardOpen || !me) return null;

  const unread = { news: me.unreadNews, chat: me.unreadMessages, staff: me.unreadInbox };
  const routes = state.routes.filter(({ name }) => name !== 'index' || me.apartments.length > 0);

  function open(route) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="navigation"
      style={[styles.dock, cramped && styles.edgeToEdge, { paddingBottom: tabBarBottom(insets) }]}
    >
      <LinearGradient colors={gradients.underTabBar} style={styles.fade} />
      <View role="tablist" style={styles.pill}>
        {routes.map((route) => {
          const selected = route.key === state.routes[state.index].key;
          const tab = t(`tabs.${route.name}`);
          const count = unread[route.name];
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={count ? t('tabWithUnread', { tab, unread: count }) : tab}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Text variant="tab" tone={selected ? 'brand' : 'secondary'} numberOfLines={1}>
                {tab}
              </Text>
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon
                  name={ICONS[route.name][selected ? 'selected' : 'usual']}
                  tone={selected ? 'brand' : undefined}
                />
                <CountBadge count={count} style={styles.badge} />
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
