import { use } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import { PageInsets } from '@/components/ui/Screen/insets';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { hapticTick } from '@/services/device/haptics';
import { sizes } from '@/styles/theme';
import styles from './styles';

/** One choice, or several with `multiple` (then `value` is an array). `scroll` keeps filters on one line of a phone. */
export default function Chips({ label, showLabel, options, value, onChange, multiple, scroll, error }) {
  const { gutter } = use(PageInsets);
  // A mouse can't drag a row sideways.
  const scrolls = useWindowDimensions().width <= sizes.page && scroll;
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);
  const choose = (option) => {
    hapticTick();
    if (!multiple) onChange(option.value);
    else
      onChange(isChosen(option) ? value.filter((other) => other !== option.value) : [...value, option.value]);
  };

  const chips = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, !scrolls && styles.wrap]}
    >
      {options.map((option) => {
        const chosen = isChosen(option);
        const icon = chosen ? 'checkmark' : option.icon;
        const tone = chosen ? 'brand' : 'neutral';
        return (
          <Tappable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => choose(option)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {icon && <Icon name={icon} size={16} tone={tone} />}
            <Text variant="smallLabel" tone={tone}>
              {option.count === undefined ? option.label : `${option.label} · ${option.count}`}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );

  return (
    <View style={styles.group}>
      {showLabel && (
        <Text variant="smallLabel" tone="secondary">
          {label}
        </Text>
      )}
      {scrolls ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={{ marginHorizontal: -gutter }}
          contentContainerStyle={{ paddingHorizontal: gutter }}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
