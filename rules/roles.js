export const ROLES = ['resident', 'dispatcher', 'manager'];
export const RESIDENCY_KINDS = ['owner', 'tenant'];

export const isStaff = (role) => role === 'dispatcher' || role === 'manager';
export const isManager = (role) => role === 'manager';
