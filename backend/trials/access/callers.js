// Who may do a thing, as lists of callers. `newcomer` lives with `resident`, but was linked after the
// scene's things were made. `former` made most of those things, and has been unlinked since.
export const MANAGER = ['manager'];
export const STAFF = ['dispatcher', ...MANAGER];
export const WITNESSES = ['resident', ...STAFF];
export const HOUSEHOLD = ['newcomer', 'resident'];
export const APARTMENT = [...HOUSEHOLD, ...STAFF];
export const MEMBERS = ['neighbour', ...APARTMENT];
export const SIGNED_IN = ['unlinked', 'former', ...MEMBERS];
export const ANYONE = ['signedOut', ...SIGNED_IN];
