// Column options for migrations.

export const primaryKey = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const references = (table) => (column) => column.references(`${table}.id`);
export const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);
