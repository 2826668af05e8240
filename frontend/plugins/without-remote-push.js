const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for Apple's push service, which the app never uses and a free account can't sign. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
