import FormField from '@/components/ui/FormField';
import { unitOf } from '@/services/meters/words';

export const VALUE_INPUT = { inputMode: 'decimal', autoComplete: 'off', autoCorrect: false };

export default function ValueField({ meter, ...field }) {
  return <FormField {...VALUE_INPUT} suffix={unitOf(meter)} {...field} />;
}
