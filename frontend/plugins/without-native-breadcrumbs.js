const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const KINDS = [
  'activity-lifecycle',
  'app-components',
  'app-lifecycle',
  'network-events',
  'system-events',
  'user-interaction',
];

/** Sentry's Android module ignores the JavaScript options for its own breadcrumbs, and our filters never see them. */
module.exports = function withoutNativeBreadcrumbs(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const kind of KINDS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(
        application,
        `io.sentry.breadcrumbs.${kind}`,
        'false',
      );
    }
    return mod;
  });
};
