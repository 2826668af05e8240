import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import PhonedLine from '@/components/meters-staff/PhonedLine';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { usePhonedReadings } from '@/hooks/meters-staff/usePhonedReadings';
import { dialText, meterLabel, meterTitle } from '@/services/meters/words';

/** Enter saves a line and moves to the next. After the last, `onDone(savedCount)` is called once all are saved. */
export default function PhonedForm({ title, meters, all, onDone }) {
  const { t } = useTranslation('metersStaff');
  const { lines, type, submit, finish } = usePhonedReadings(meters);
  const inputs = useRef({});

  async function finishAll(...justSubmitted) {
    const { unfinished, savedCount } = await finish(justSubmitted);
    if (unfinished) inputs.current[unfinished.id]?.focus();
    else onDone(savedCount);
  }

  function advance(meter, options, ...alsoSubmitted) {
    if (!submit(meter, options)) return;
    const next = meters[meters.indexOf(meter) + 1];
    if (next) inputs.current[next.id].focus();
    else finishAll(meter, ...alsoSubmitted);
  }

  /** In a swap, what was typed here goes to the other meter. */
  function takeSuggestion({ meter, text }, suggestion, other) {
    const swapped = other && submit(other, { entry: type(other, text), insist: true }) ? [other] : [];
    advance(meter, { entry: type(meter, suggestion), insist: true }, ...swapped);
  }

  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {lines.map((line, at) => {
        const { meter, warnings } = line;
        const other = meters.find(({ id }) => id === warnings[0]?.otherMeterId);
        return (
          <PhonedLine
            key={meter.id}
            ref={(input) => {
              inputs.current[meter.id] = input;
            }}
            line={line}
            name={meterTitle(meter, all)}
            otherName={other && meterLabel(other, all)}
            autoFocus={at === 0}
            onType={(text) => type(meter, text)}
            onSubmit={() => advance(meter)}
            onKeep={() => advance(meter, { insist: true })}
            onTake={(suggestion) => takeSuggestion(line, suggestion, other)}
          />
        );
      })}
      {all
        .filter((meter) => meter.current && !meters.includes(meter))
        .map((meter) => (
          <Text key={meter.id} variant="small" tone="secondary">
            {`${meterLabel(meter, all)} · ${t('phoned.already', { value: dialText(meter.current.value, meter) })}`}
          </Text>
        ))}
      <Button label={t('phoned.finish')} onPress={() => finishAll()} />
    </Card>
  );
}
