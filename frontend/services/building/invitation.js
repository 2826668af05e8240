import { formatPhone } from '@ras/rules/phone';
import i18n from '../i18n';
import { markup, printablePage, trusted } from '../print';
import { qrSvg } from '../qr';
import { appAddress } from './address';

const POSTER_STYLE = `
  body { font-size: 17pt; text-align: center; }
  h1 { font-size: 30pt; line-height: 1.15; margin: 0 0 4mm; }
  p { margin: 0 0 3mm; }
  figure { width: 90mm; height: 90mm; margin: 4mm auto 2mm; }
  ol { text-align: left; margin: 5mm 0; }
  li { margin-bottom: 2mm; }
  .address { font-size: 22pt; font-weight: bold; }
  .help { font-size: 14pt; }
`;

const words = (key, values) => i18n.t(`building:invitation.${key}`, values);

/** What the poster and the message both say. */
function invitationOf(settings, firstStep) {
  const { contactText, emergencyPhone } = settings;
  const address = appAddress(settings);
  return {
    title: words('title'),
    purpose: words('purpose'),
    address,
    steps: [words(firstStep, { address }), words('stepPhone'), words('stepCode')],
    help: [
      words('help'),
      contactText,
      emergencyPhone && words('emergency', { phone: formatPhone(emergencyPhone) }),
    ].filter(Boolean),
  };
}

export function invitationText(settings) {
  const { title, purpose, steps, help } = invitationOf(settings, 'stepLink');
  const numbered = steps.map((step, index) => `${index + 1}. ${step}`);
  return [[settings.associationName, title, purpose], numbered, help]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}

export function invitationPoster(settings) {
  const { title, purpose, address, steps, help } = invitationOf(settings, 'stepScan');
  return printablePage({
    title,
    style: POSTER_STYLE,
    body: markup`
      <p>${settings.associationName}</p>
      <h1>${title}</h1>
      <p>${purpose}</p>
      <figure>${trusted(qrSvg(address))}</figure>
      <p class="address">${address}</p>
      <ol>${steps.map((step) => markup`<li>${step}</li>`)}</ol>
      <p class="help">${help.join('\n')}</p>`,
  });
}
