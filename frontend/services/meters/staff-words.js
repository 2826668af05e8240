import { parseUse } from '@ras/rules/reading';
import i18n from '../i18n';
import { amountText, meterPlace } from './words';

const t = (key, values) => i18n.t(key, { ns: 'metersStaff', ...values });

export const sourceText = ({ source }) => t([`sources.${source}`, 'common:unknownValue']);
export const hintText = ({ code }) => t([`meters:hints.${code}`, 'suspicious.label']);
export const monthUseText = (meter) => amountText(parseUse(meter.current.use), meter);

/** Where the device stands that the listed month's value is read off. */
export const devicePlace = ({ location, device }) => meterPlace({ location, serial: device.serial });
