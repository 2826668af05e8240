/** All that a browser fetches at a first visit, as it goes over the wire. */
export const FIRST_VISIT_KB = 375;

/** Gzipped JavaScript that a browser may load before Home shows. */
export const FIRST_LOAD_KB = 435;

/** Hermes bytecode of each phone platform. */
export const BYTECODE_MB = 8.5;
