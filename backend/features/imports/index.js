import { LIMITS } from '@ras/rules/limits';
import { scope } from '../../platform/access/rules.js';
import { inLargeMemoryTurn } from '../../platform/large-memory.js';
import { BILLS_IMPORT } from './bills/store.js';
import { PAYMENTS_IMPORT } from './payments/store.js';
import { READINGS_IMPORT } from './readings/store.js';
import { REGISTER_IMPORT } from './register/store.js';
import { runImport } from './run.js';
import { importQuery, importReport } from './schemas.js';

export default function imports(context) {
  const route = (kind, what) => ({
    summary: `${what} from a CSV or XLSX file. \`dryRun\` previews, and \`replace\` confirms changes`,
    role: 'manager',
    scope: scope.building,
    query: importQuery(kind.name),
    upload: LIMITS.importBytes,
    returns: importReport(kind),
    handler: (request) => inLargeMemoryTurn(() => runImport(context, kind, request), { isInThread: true }),
  });

  return {
    routes: {
      'POST /imports/register': route(REGISTER_IMPORT, 'Add premises, phones and meters'),
      'POST /imports/bills': route(BILLS_IMPORT, 'Issue bills and state debts'),
      'POST /imports/readings': route(READINGS_IMPORT, 'Enter meter readings'),
      'POST /imports/payments': route(PAYMENTS_IMPORT, "Load the bank's payments"),
    },
  };
}
