const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets add `aps-environment`, although the app uses no remote push.
 * Mods run in reverse order, so this plugin must be the first entry of `plugins` in app.json.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
