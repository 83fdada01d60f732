const { withAppBuildGradle } = require('expo/config-plugins');

const { withAndroidFile, withGradleProperty } = require('./androidProject');

const RULES_FILE_NAME = 'proguard-logging.pro';
const RULES = `-assumenosideeffects class android.util.Log {
  public static int v(...);
  public static int d(...);
}

# Expo Modules converts arguments by reflection.
-keep class expo.modules.kotlin.** { *; }
-dontobfuscate
`;

/**
 * expo-speech-recognition passes every transcript to `Log.d`. R8 removes those calls from release
 * builds, but only with optimization, which the template's default rules turn off.
 */
module.exports = function withoutAndroidDebugLogs(config) {
  config = withAndroidFile(config, `app/${RULES_FILE_NAME}`, RULES);
  config = withGradleProperty(config, 'android.enableMinifyInReleaseBuilds', true);
  return withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents.replace(
      /proguardFiles .*/,
      `proguardFiles getDefaultProguardFile("proguard-android-optimize.txt"), "proguard-rules.pro", "${RULES_FILE_NAME}"`,
    );
    return modConfig;
  });
};
