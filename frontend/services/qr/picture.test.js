import { Buffer } from 'node:buffer';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { qrPicture } from './picture';

test.each([
  'ST00012|Name=ТСЖ «Примерное»|Sum=460971',
  `ST00012|Name=${'я'.repeat(160)}|BankName=${'б'.repeat(45)}|Purpose=${'ё'.repeat(210)}`,
])('an independent reader scans the picture of code %#', (text) => {
  const { data, width, height } = PNG.sync.read(Buffer.from(qrPicture(text)));
  expect(jsQR(new Uint8ClampedArray(data), width, height).data).toBe(text);
});
