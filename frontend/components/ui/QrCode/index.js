import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { QR_INK, QR_PAPER, qrPath } from '@/services/qr';

export default function QrCode({ text, label, size = 240 }) {
  const { size: cells, path } = useMemo(() => qrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, maxWidth: '100%', aspectRatio: 1 }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${cells} ${cells}`}>
        <Rect width={cells} height={cells} fill={QR_PAPER} />
        <Path d={path} fill={QR_INK} />
      </Svg>
    </View>
  );
}
