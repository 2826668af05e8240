import DateField from '@/components/ui/DateField';

export default function TimeField(props) {
  return <DateField mode="time" {...props} />;
}
