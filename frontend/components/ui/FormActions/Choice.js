import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';

const MOST_LINES = 4;

/** Shows what the server holds, and the ways on from there. The first is the main one. */
export default function Choice({ title, text, lines, ways }) {
  return (
    <>
      <Notice tone="warning" title={title} text={text}>
        {lines.map((line, at) => (
          <Text key={at} variant="label" numberOfLines={MOST_LINES}>
            {line}
          </Text>
        ))}
      </Notice>
      {ways
        .filter(({ onPress }) => onPress)
        .map((way, at) => (
          <Button key={way.label} variant={at === 0 ? 'primary' : 'secondary'} {...way} />
        ))}
    </>
  );
}
