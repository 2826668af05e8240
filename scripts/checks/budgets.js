/** All that a browser fetches at a first visit, as it goes over the wire. */
export const FIRST_VISIT_KB = 375;
