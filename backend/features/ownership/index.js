import { LIMITS } from '@ras/rules/limits';
import { MOST_CLOSING_READINGS, latestOwnerMonth } from '@ras/rules/owners';
import { scope } from '../../platform/access/rules.js';
import { findRow } from '../../platform/database/queries.js';
import { string } from '../../platform/http/answers.js';
import { id, listOf, month, object, repeatable, text } from '../../platform/http/schemas.js';
import { Refusal } from '../../platform/refusal.js';
import { dateIn } from '../../platform/time.js';
import { changeToCorrect, recordOwnerChange } from '../bills/api.js';
import {
  linksOfApartments,
  phoneOrRefuse,
  replaceResidents,
  typedPhone,
  updateLinks,
} from '../building/api.js';
import { storeClosingReadings } from '../meters/api.js';

/** Correcting the month leaves the buyer their chat, and the household that has been linked since. */
async function linkBuyer(tx, { id: apartmentId, accountNo }, { fromMonth, ...buyer }) {
  const links = await linksOfApartments(tx, [apartmentId]);
  const { userId } = links.find(({ active, phone }) => active && phone === buyer.phone) ?? {};
  const isCorrection = userId && (await changeToCorrect(tx, apartmentId, { buyerId: userId, fromMonth }));
  if (!isCorrection || (buyer.accountNo ?? accountNo) !== accountNo)
    return replaceResidents(tx, apartmentId, buyer);
  if (buyer.name?.trim()) await updateLinks(tx, [{ apartmentId, userId, name: buyer.name.trim() }]);
  return { userId };
}

async function changeOwner(tx, { viewer, apartmentId, today }, { fromMonth, name, readings = [], ...typed }) {
  const phone = phoneOrRefuse(typed.phone);
  const accountNo = typed.accountNo?.trim() || undefined;
  if (fromMonth > latestOwnerMonth(today))
    throw new Refusal(422, 'month_too_far', 'That month is too far ahead.');

  await storeClosingReadings(tx, { viewer, apartmentId }, readings);
  const apartment = await findRow(tx, 'apartments', apartmentId);
  const { userId } = await linkBuyer(tx, apartment, { fromMonth, phone, name, accountNo });
  await recordOwnerChange(tx, apartment, { fromMonth, accountNo, buyerId: userId, today });
  return { apartmentId, userId, fromMonth };
}

export default function ownership({ settings, writeOnce }) {
  return {
    routes: {
      'POST /apartments/:id/owner-change': {
        summary: "End the apartment's links and link its buyer, whose bills begin with `fromMonth`",
        role: 'manager',
        scope: scope.row('apartments'),
        body: {
          ...repeatable,
          fromMonth: month,
          phone: typedPhone,
          'name?': text(LIMITS.name),
          'accountNo?': text(LIMITS.accountNo),
          'readings?': listOf(object({ meterId: id, value: text(40) }), MOST_CLOSING_READINGS),
        },
        returns: object({ apartmentId: string, userId: string, fromMonth: string }),
        async handler(request) {
          const { viewer, row, body } = request;
          const today = dateIn((await settings()).timeZone);
          return writeOnce(request, 'change of owner', (tx) =>
            changeOwner(tx, { viewer, apartmentId: row.id, today }, body),
          );
        },
      },
    },
  };
}
