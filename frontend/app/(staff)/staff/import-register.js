import ImportFlow from '@/components/imports/ImportFlow';

export default function ImportRegisterScreen() {
  return <ImportFlow kind="register" />;
}
