/** Goes up with each release of the app. */
export const APP_BUILD = 3;

/** An app below this build asks to be updated. Raise it only when the API can no longer serve such an app. */
export const OLDEST_APP_BUILD = 1;
