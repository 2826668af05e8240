import { LIMITS } from '@ras/rules/limits';
import { MOST_CLOSING_READINGS, latestOwnerMonth } from '@ras/rules/owners';
import { scope } from '../../platform/access/rules.js';
import { string } from '../../platform/http/answers.js';
import { id, listOf, month, object, repeatable, text } from '../../platform/http/schemas.js';
import { Refusal } from '../../platform/refusal.js';
import { dateIn } from '../../platform/time.js';
import { recordOwnerChange } from '../bills/api.js';
import { phoneOrRefuse, replaceResidents, typedPhone } from '../building/api.js';
import { storeClosingReadings } from '../meters/api.js';

async function changeOwner(tx, { viewer, apartmentId, today }, { fromMonth, name, readings = [], ...typed }) {
  const phone = phoneOrRefuse(typed.phone);
  const accountNo = typed.accountNo?.trim() || undefined;
  if (fromMonth > latestOwnerMonth(today))
    throw new Refusal(422, 'month_too_far', 'That month is too far ahead.');

  await storeClosingReadings(tx, { viewer, apartmentId }, readings);
  await recordOwnerChange(tx, apartmentId, { fromMonth, accountNo, today });
  const { userId } = await replaceResidents(tx, apartmentId, { phone, name, accountNo });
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
