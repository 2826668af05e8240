import ReadingForm from '@/components/meters/ReadingForm';
import WithMeter from '@/components/meters/WithMeter';

export default function Meter() {
  return (
    <WithMeter>
      {(standing, home) => <ReadingForm key={standing.meter.id} standing={standing} home={home} />}
    </WithMeter>
  );
}
