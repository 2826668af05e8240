// A phone gets a new release from its app store.
export function keepReleaseCurrent() {}
export function loadNewestRelease() {}
