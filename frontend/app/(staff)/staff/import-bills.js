import ImportFlow from '@/components/imports/ImportFlow';

export default function ImportBillsScreen() {
  return <ImportFlow kind="bills" />;
}
