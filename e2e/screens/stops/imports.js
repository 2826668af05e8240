import { IMPORT_KINDS } from '@ras/rules/imports';

export default { manager: IMPORT_KINDS.map((kind) => ({ route: `(staff)/staff/import-${kind}` })) };
