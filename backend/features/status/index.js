import { MINUTE_MS } from '@ras/rules/durations';
import { scope } from '../../platform/access/rules.js';
import { many, string, whole } from '../../platform/http/answers.js';
import { object } from '../../platform/http/schemas.js';
import { checkBackups, checkDatabase, checkDisk, checkPhotos, checkTexts, runCheck } from './checks.js';

const REUSED_MS = 5 * MINUTE_MS;

const trouble = object({
  code: {
    ...string,
    description:
      'database_damaged, photos_missing, low_disk, backup_failing, backup_old, texts_failing or texts_not_set_up',
  },
  'count?': whole,
  'lastBackupOn?': string,
});

/** For a check that reads all the data. */
function reusing(check) {
  let last = null;
  return (data) => {
    if (!last || Math.abs(Date.now() - last.at) > REUSED_MS) {
      last = { at: Date.now(), finding: check(data) };
      last.finding.catch(() => (last = null));
    }
    return last.finding;
  };
}

export default function status(context) {
  const gravestFirst = [reusing(checkDatabase), reusing(checkPhotos), checkDisk, checkBackups, checkTexts];

  async function listTroubles() {
    context.database.assertInPlace();
    const findings = await Promise.all(gravestFirst.map((check) => runCheck(check, context)));
    const byCode = new Map(findings.filter(({ code }) => code).map((finding) => [finding.code, finding]));
    return { troubles: [...byCode.values()] };
  }

  return {
    routes: {
      'GET /status': {
        summary: 'What on the server needs attention, gravest first',
        role: 'manager',
        scope: scope.building,
        returns: object({ troubles: many(trouble) }),
        handler: listTroubles,
      },
    },
  };
}
