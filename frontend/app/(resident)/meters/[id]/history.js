import MeterHistory from '@/components/meters/MeterHistory';
import WithMeter from '@/components/meters/WithMeter';
import Screen from '@/components/ui/Screen';
import { meterPlace, meterTitle } from '@/services/meters/words';

export default function History() {
  return (
    <WithMeter>
      {({ meter }, { meters }) => (
        <Screen title={meterTitle(meter, meters)} subtitle={meterPlace(meter)}>
          <MeterHistory meter={meter} />
        </Screen>
      )}
    </WithMeter>
  );
}
