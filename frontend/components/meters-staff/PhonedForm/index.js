import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import PhonedLine from '@/components/meters-staff/PhonedLine';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { usePhonedReadings } from '@/hooks/meters-staff/usePhonedReadings';
import { meterName } from '@/services/meters/words';

/** Enter saves a line and moves to the next. After the last, `onDone(savedCount)` is called once all are saved. */
export default function PhonedForm({ title, meters, onDone }) {
  const { t } = useTranslation('metersStaff');
  const { lines, type, submit, finish } = usePhonedReadings(meters);
  const inputs = useRef({});

  async function finishAll(justSubmitted) {
    const { unfinished, savedCount } = await finish(justSubmitted);
    if (unfinished) inputs.current[unfinished.id]?.focus();
    else onDone(savedCount);
  }

  function advance(meter, options) {
    if (!submit(meter, options)) return;
    const next = meters[meters.indexOf(meter) + 1];
    if (next) inputs.current[next.id].focus();
    else finishAll(meter);
  }

  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {lines.map((line, at) => {
        const { meter } = line;
        return (
          <PhonedLine
            key={meter.id}
            ref={(input) => {
              inputs.current[meter.id] = input;
            }}
            line={line}
            name={meterName(meter, meters)}
            autoFocus={at === 0}
            onType={(text) => type(meter, text)}
            onSubmit={() => advance(meter)}
            onKeep={() => advance(meter, { insist: true })}
            onTake={(text) => advance(meter, { entry: type(meter, text), insist: true })}
          />
        );
      })}
      <Button label={t('phoned.finish')} onPress={finishAll} />
    </Card>
  );
}
