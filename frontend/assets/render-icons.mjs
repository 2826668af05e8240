// Renders every icon from mark.svg: node frontend/assets/render-icons.mjs
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PAGE = '#0B0F19';
const WEB = '../public/icons';
const folder = path.dirname(fileURLToPath(import.meta.url));
const mark = await readFile(path.join(folder, 'mark.svg'), 'utf8');
// Android tints the status bar icon, so it must be a white silhouette.
const silhouette = mark.replace('#10B981', '#FFFFFF').replace('#FDE68A', 'none');

const ICONS = [
  { name: 'icon', size: 1024, share: 0.8, background: PAGE },
  { name: 'adaptive-icon', size: 1024, share: 0.56 },
  { name: 'monochrome-icon', size: 1024, share: 0.56, drawing: silhouette },
  { name: 'notification-icon', size: 96, share: 1, drawing: silhouette },
  { name: 'splash', size: 512, share: 0.75 },
  { name: 'logo', size: 288, share: 1 },
  { name: 'favicon', size: 48, share: 1, place: WEB },
  { name: 'touch', size: 180, share: 0.8, background: PAGE, place: WEB },
  { name: '192', size: 192, share: 0.8, background: PAGE, place: WEB },
  { name: '512', size: 512, share: 0.8, background: PAGE, place: WEB },
  { name: 'maskable', size: 512, share: 0.7, background: PAGE, place: WEB },
];

for (const { name, size, share, background, drawing = mark, place = 'images' } of ICONS) {
  const input = await sharp(Buffer.from(drawing), { density: 900 })
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: background ?? '#00000000' } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(path.join(folder, place, `${name}.png`));
}
