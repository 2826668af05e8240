import { LIMITS } from '@ras/rules/limits';
import { scope } from '../../platform/access/rules.js';
import { flag } from '../../platform/http/schemas.js';
import { inLargeMemoryTurn } from '../../platform/large-memory.js';
import { BILL_COUNTS, importBills } from './bills/store.js';
import { importApartments, REGISTER_COUNTS } from './register/store.js';
import { runImport } from './run.js';

const REGISTER = { kind: 'register', importBatch: importApartments, countNames: REGISTER_COUNTS };
const BILLS = { kind: 'bills', importBatch: importBills, countNames: BILL_COUNTS };

export default function imports(context) {
  const route = (definition, summary) => ({
    summary,
    role: 'manager',
    scope: scope.building,
    query: { 'dryRun?': flag, 'replace?': flag },
    upload: LIMITS.importBytes,
    handler: ({ uploadPath, query }) =>
      inLargeMemoryTurn(() => runImport(context, definition, uploadPath, query)),
  });

  return {
    routes: {
      'POST /imports/register': route(
        REGISTER,
        'Add apartments, phones and meters from a CSV file; `dryRun` previews',
      ),
      'POST /imports/bills': route(
        BILLS,
        'Issue bills from a CSV file; `dryRun` previews, `replace` confirms changed bills',
      ),
    },
  };
}
