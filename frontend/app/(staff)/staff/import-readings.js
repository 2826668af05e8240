import ImportFlow from '@/components/imports/ImportFlow';

export default function ImportReadingsScreen() {
  return <ImportFlow kind="readings" />;
}
