const { withAppBuildGradle } = require('expo/config-plugins');

const { withAndroidFile, withGradleProperty } = require('./androidProject');

const RULES_FILE_NAME = 'proguard-logging.pro';
const RULES = `-assumenosideeffects class android.util.Log {
  public static int v(...);
  public static int d(...);
}

# Optimization breaks the reflection in Expo Modules, so only the class that logs is open to it.
-keep class !expo.modules.speechrecognition.ExpoSpeechService,** { *; }
-keepattributes *
-dontobfuscate
# Kept code refers to optional classes that are absent, as it does in a build without R8.
-dontwarn **
`;

/**
 * expo-speech-recognition passes every transcript to `Log.d`. R8 removes those calls from release
 * builds, but only with optimization, which the template's default rules turn off. Nothing else
 * is meant to change, so every other class is kept.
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
