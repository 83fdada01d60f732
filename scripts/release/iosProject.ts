import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { compareValues, readText } from './releaseCheck';

const TARGET_NAME = 'Sayquals';
const EXPECTED_USAGE_KEYS = ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'];
/** The build phase that deletes the development client's usage text from non-debug builds. */
const STRIP_PHASE_NAME = 'Strip Local Network Keys for Release';

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

function listReleaseUsageKeys(infoPlist: string, xcodeProject: string): string[] {
  const releasePlist = xcodeProject.includes(STRIP_PHASE_NAME)
    ? infoPlist.replace(
        /<key>NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/,
        '',
      )
    : infoPlist;
  return listCaptures(releasePlist, /<key>(\w+UsageDescription)<\/key>\s*<string>[^<]/g);
}

function findTranslationViolations(targetDirectory: string, infoPlist: string): string[] {
  const [localeArray = ''] = listCaptures(
    infoPlist,
    /CFBundleLocalizations<\/key>(.*?)<\/array>/gs,
  );
  const locales = listCaptures(localeArray, /<string>(.+?)<\/string>/g);
  if (locales.length === 0) return ['Info.plist has no CFBundleLocalizations'];
  return locales.flatMap((locale) => {
    const path = join(targetDirectory, 'Supporting', `${locale}.lproj`, 'InfoPlist.strings');
    // Expo does not escape values, so a quotation mark inside one makes the file invalid.
    const keys = existsSync(path) ? listCaptures(readText(path), /^(\w+) = "[^"]+";$/gm) : [];
    return compareValues(`iOS usage text in ${locale}`, keys, EXPECTED_USAGE_KEYS);
  });
}

export function findIosViolations(iosDirectory: string): string[] {
  const targetDirectory = join(iosDirectory, TARGET_NAME);
  const infoPlist = readText(targetDirectory, 'Info.plist');
  const xcodeProject = readText(iosDirectory, `${TARGET_NAME}.xcodeproj`, 'project.pbxproj');
  const usageKeys = listReleaseUsageKeys(infoPlist, xcodeProject);
  const isBackupDisabled = /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/.test(infoPlist);
  return [
    ...compareValues('iOS usage text', usageKeys, EXPECTED_USAGE_KEYS),
    ...findTranslationViolations(targetDirectory, infoPlist),
    ...(isBackupDisabled ? [] : ['RCTAsyncStorageExcludeFromBackup is not true in Info.plist']),
  ];
}
