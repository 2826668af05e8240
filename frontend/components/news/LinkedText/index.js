import Text from '@/components/ui/Text';
import { openLink } from '@/services/device/links';
import { splitAtLinks } from '@/services/news/links';
import styles from './styles';

export default function LinkedText({ children }) {
  return (
    <Text variant="reading" selectable>
      {splitAtLinks(children).map(({ text, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            variant="reading"
            tone="brand"
            onPress={() => openLink(href)}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
