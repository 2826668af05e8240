import { View } from 'react-native';

const ALLOWED = 'allow-forms allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox';
const FILL = { flex: 1, border: 0 };

export default function PaymentPage({ url, label, style }) {
  return (
    <View style={style}>
      <iframe src={url} title={label} sandbox={ALLOWED} allow="payment" style={FILL} />
    </View>
  );
}
