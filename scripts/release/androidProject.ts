import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_ROOT, compareValues, readText, runExpo } from './releaseCheck';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const EXPECTED_PERMISSIONS = ['RECORD_AUDIO', 'VIBRATE', 'ACCESS_NETWORK_STATE'].map(
  (name) => `android.permission.${name}`,
);
const DATABASE_SIZE_MB = 64;
const RECOGNIZER_SOURCE_PATH =
  'node_modules/expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt';

/**
 * Applies Gradle's merge to `manifests`, ordered from highest to lowest priority: the first
 * declaration of a permission decides whether it is kept or removed.
 */
export function mergePermissions(manifests: readonly AndroidManifest[]): string[] {
  const isKeptByName = new Map<string, boolean>();
  for (const { manifest } of manifests) {
    const permissions = [manifest['uses-permission'], manifest['uses-permission-sdk-23']];
    for (const { $: attributes } of permissions.flatMap((list) => list ?? [])) {
      const name = attributes['android:name'];
      if (!isKeptByName.has(name)) isKeptByName.set(name, attributes['tools:node'] !== 'remove');
    }
  }
  return [...isKeptByName].filter(([, isKept]) => isKept).map(([name]) => name);
}

function listLibraryDirectories(): string[] {
  const runAutolinking = (command: string): string =>
    runExpo('autolinking', [command, '--platform', 'android', '--json'], PROJECT_ROOT);
  const expoConfig: { modules: { projects: { sourceDir: string }[] }[] } = JSON.parse(
    runAutolinking('resolve'),
  );
  const reactNativeConfig: {
    reactNativePath: string;
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  } = JSON.parse(runAutolinking('react-native-config'));
  return [
    join(reactNativeConfig.reactNativePath, 'ReactAndroid'),
    ...expoConfig.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(reactNativeConfig.dependencies).flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? [],
    ),
  ];
}

async function findPermissionViolations(appDirectory: string): Promise<string[]> {
  const manifests = await Promise.all(
    [appDirectory, ...listLibraryDirectories()]
      .flatMap((directory) =>
        ['release', 'main'].map((name) => join(directory, 'src', name, 'AndroidManifest.xml')),
      )
      .filter((path) => existsSync(path))
      .map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  );
  return compareValues('Android permission', mergePermissions(manifests), EXPECTED_PERMISSIONS);
}

function findSettingViolations(androidDirectory: string): string[] {
  const rulesPath = 'app/src/main/res/xml/data_extraction_rules.xml';
  const expectedPatterns: [relativePath: string, pattern: RegExp][] = [
    ['app/src/main/AndroidManifest.xml', /android:allowBackup="false"/],
    [
      'app/src/main/AndroidManifest.xml',
      /android:dataExtractionRules="@xml\/data_extraction_rules"/,
    ],
    [rulesPath, /<cloud-backup>.*<exclude domain="database".*<\/cloud-backup>/s],
    [rulesPath, /<device-transfer>.*<exclude domain="database".*<\/device-transfer>/s],
    ['gradle.properties', new RegExp(`^AsyncStorage_db_size_in_MB=${DATABASE_SIZE_MB}$`, 'm')],
    ['gradle.properties', /^android\.enableMinifyInReleaseBuilds=true$/m],
    ['app/build.gradle', /proguard-android-optimize\.txt.*proguard-logging\.pro/],
    ['app/proguard-logging.pro', /-assumenosideeffects class android\.util\.Log/],
    ['app/proguard-logging.pro', /^-keep class !\S+\.ExpoSpeechService,\*\* \{ \*; \}$/m],
  ];
  return expectedPatterns
    .filter(([relativePath, pattern]) => {
      const path = join(androidDirectory, relativePath);
      return !existsSync(path) || !pattern.test(readText(path));
    })
    .map(([relativePath, pattern]) => `android/${relativePath} does not match ${pattern}`);
}

/** The R8 rules remove `Log.v` and `Log.d` only, so `kotlinSource` must log in no other way. */
export function findLoggingViolations(kotlinSource: string): string[] {
  const calls = kotlinSource.match(/\b(?:Log\.(?![vd]\()\w+|println)(?=\()/g) ?? [];
  return calls.map((call) => `The recognizer calls ${call}, which R8 does not remove`);
}

/** A translated string without a default is Lint's ExtraTranslation, which fails a release build. */
function findTranslationViolations(resourceDirectory: string): string[] {
  const readStringNames = (directoryName: string): string[] =>
    readText(resourceDirectory, directoryName, 'strings.xml').match(/(?<=<string name=")[^"]+/g) ??
    [];
  const defaultNames = readStringNames('values');
  return readdirSync(resourceDirectory)
    .filter((directoryName) => directoryName.startsWith('values-b+'))
    .flatMap((directoryName) =>
      readStringNames(directoryName)
        .filter((name) => !defaultNames.includes(name))
        .map((name) => `Android string ${name} in ${directoryName} has no default value`),
    );
}

export async function findAndroidViolations(androidDirectory: string): Promise<string[]> {
  return [
    ...(await findPermissionViolations(join(androidDirectory, 'app'))),
    ...findSettingViolations(androidDirectory),
    ...findLoggingViolations(readText(PROJECT_ROOT, RECOGNIZER_SOURCE_PATH)),
    ...findTranslationViolations(join(androidDirectory, 'app/src/main/res')),
  ];
}
