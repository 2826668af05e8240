const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const GRADLE_SWITCH = 'project.ext.shouldSentryAutoUploadGeneral = { -> false }';

/** Keeps native builds from uploading source maps, which fails the build when there is no Sentry account. */
module.exports = function withoutSentryUpload(config) {
  const withAndroid = withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE_SWITCH)) mod.modResults.contents += `\n${GRADLE_SWITCH}\n`;
    return mod;
  });
  return withXcodeProject(withAndroid, (mod) => {
    mod.modResults.addToBuildSettings('SENTRY_DISABLE_AUTO_UPLOAD', 'true');
    return mod;
  });
};
