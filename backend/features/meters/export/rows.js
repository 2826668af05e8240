import { shownType } from '@ras/rules/meter';
import { formatShort } from '@ras/rules/reading';

const shown = (value) => formatShort(value, ',');

function flagsOf({ meter, month, suspicious, late }, closesOn, words) {
  const changes = month.entries.map((entry) => {
    if (entry.kind === 'replacement') {
      return words.replaced(entry.oldSerial, shown(entry.finalValue), shown(entry.value));
    }
    return entry.kind === 'correction' && words.corrected(entry.reason);
  });
  const flags = [
    !month.sent && words.missing,
    suspicious && words.suspicious,
    late && words.late(shown(late.value)),
    month.use < 0 && words.negative,
    ...changes,
    meter.retiredAt !== null && words.retired,
    meter.verifyBy !== null && meter.verifyBy < closesOn && words.verificationOverdue,
  ];
  return flags.filter(Boolean).join('. ');
}

/** One row a meter, the missing ones too. Values are thousandths, and null is an empty cell. */
export const exportRows = (sheet, closesOn, words) =>
  sheet.flatMap(({ apartment, lines }) => {
    const meters = lines.map(({ meter }) => meter);
    return lines.map((line) => {
      const { meter, month, serial } = line;
      const closing = month.use === null ? null : month.closing;
      return {
        apartment: apartment.number,
        account: apartment.accountNo,
        type: words.types[shownType(meter, meters)],
        serial,
        previous: month.opening.value,
        current: closing && closing.value,
        use: month.use,
        date: closing && closing.date,
        source: closing && words.sources[closing.source],
        flags: flagsOf(line, closesOn, words) || null,
      };
    });
  });
