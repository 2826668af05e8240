import { isOutageOver } from '@ras/rules/news';
import { appAddress } from '../building/address';
import { serverNow } from '../clock';
import { formatDate } from '../format';
import { http } from '../http';
import i18n from '../i18n';
import { markup, printablePage, trusted } from '../print';
import { qrSvg } from '../qr';
import { lastingFacts, lastingText } from './passing-on';

const STYLE = `
  body { font-size: 17pt; }
  p { margin: 0 0 6mm; }
  header { border-bottom: 2pt solid; padding-bottom: 3mm; font-size: 14pt; font-weight: bold; }
  h1 { font-size: 32pt; line-height: 1.15; margin: 8mm 0 6mm; }
  img { display: block; max-width: 100%; max-height: 60mm; margin: 0 auto 6mm; }
  .facts { border: 3pt solid; padding: 4mm 5mm; font-size: 21pt; line-height: 1.25; font-weight: bold; }
  footer { display: flex; gap: 4mm; align-items: center; border-top: 1pt solid; padding-top: 2mm; font-size: 12pt; break-inside: avoid; }
  footer p { margin: 0; }
  footer svg { flex: none; width: 34mm; height: 34mm; }
`;

/** A printed page can't send the token, so the picture goes into it whole. */
async function embeddedImage(key) {
  const { data } = await http.get(`/media/${encodeURIComponent(key)}`, { responseType: 'blob' });
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    Object.assign(reader, { onload: resolve, onerror: reject }).readAsDataURL(data);
  });
  return reader.result;
}

/** A post as a sheet for the lobby, in large black type. */
export async function lobbyNotice(post, settings) {
  const image = post.imageKey && (await embeddedImage(post.imageKey));
  const facts = lastingFacts(post);
  const address = appAddress(settings);
  const isUrgent = post.urgent && !isOutageOver(post, serverNow());
  const header = [settings.associationName, isUrgent && i18n.t('news:urgent')];
  const footer = [
    i18n.t('newsStaff:notice.app'),
    address,
    settings.contactText,
    formatDate(post.publishedAt ?? post.publishAt, { year: true }),
  ];
  return printablePage({
    title: post.title,
    style: STYLE,
    body: markup`
<header>${header.filter(Boolean).join(' · ')}</header>
<h1>${post.title}</h1>
${facts && markup`<p class="facts">${facts}</p>`}
<p>${lastingText(post)}</p>
${image && markup`<img alt="" src="${image}">`}
<footer>${trusted(qrSvg(address))}<p>${footer.filter(Boolean).join('\n')}</p></footer>`,
  });
}
