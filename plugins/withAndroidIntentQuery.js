const { withAndroidManifest } = require('expo/config-plugins');

/** Declares `actionName` in <queries>: `Linking.sendIntent` rejects an action it cannot resolve. */
module.exports = function withAndroidIntentQuery(config, { actionName }) {
  return withAndroidManifest(config, (modConfig) => {
    const queries = (modConfig.modResults.manifest.queries ??= []);
    if (!JSON.stringify(queries).includes(actionName)) {
      queries.push({ intent: [{ action: [{ $: { 'android:name': actionName } }] }] });
    }
    return modConfig;
  });
};
