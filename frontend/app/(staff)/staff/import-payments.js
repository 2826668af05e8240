import ImportFlow from '@/components/imports/ImportFlow';

export default function ImportPaymentsScreen() {
  return <ImportFlow kind="payments" />;
}
