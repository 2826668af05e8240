import { View } from 'react-native';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import TintedIcon from '@/components/ui/TintedIcon';
import { useCramped } from '@/hooks/useCramped';
import styles from './styles';

export default function ListRow({
  title,
  subtitle,
  subtitleLines,
  meta,
  icon,
  tone,
  count,
  trailing,
  onPress,
  plain,
  style,
  children,
  ...rest
}) {
  const cramped = useCramped();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} style={[styles.row, !plain && styles.boxed, style]} {...rest}>
      {icon && !cramped && <TintedIcon name={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.top}>
          <Text variant="label">{title}</Text>
          {meta ? (
            <Text variant="small" tone="secondary">
              {meta}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="small" tone="secondary" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {cramped && <View style={styles.top}>{trailing}</View>}
      </View>
      {!cramped && trailing && <View style={styles.trailing}>{trailing}</View>}
      <CountBadge count={count} />
      {onPress && !trailing && <Icon name="chevron-forward" size={18} />}
    </Frame>
  );
}
