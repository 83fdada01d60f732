import { findLoggingViolations, mergePermissions } from './androidProject';

const createManifest = (name, node) => ({
  manifest: { 'uses-permission': [{ $: { 'android:name': name, 'tools:node': node } }] },
});

test('a library permission is merged', () => {
  const manifests = [createManifest('VIBRATE'), { manifest: {} }, createManifest('CAMERA')];
  expect(mergePermissions(manifests)).toEqual(['VIBRATE', 'CAMERA']);
});

test('a removal overrides a lower-priority declaration', () => {
  const manifests = [createManifest('INTERNET', 'remove'), createManifest('INTERNET')];
  expect(mergePermissions(manifests)).toEqual([]);
});

test('a removal does not override a higher-priority declaration', () => {
  const manifests = [createManifest('INTERNET'), createManifest('INTERNET', 'remove')];
  expect(mergePermissions(manifests)).toEqual(['INTERNET']);
});

test('a log call above the debug level is a violation', () => {
  expect(findLoggingViolations('Log.d(TAG, text)\nLog.i(TAG, text)')).toEqual([
    expect.stringContaining('Log.i'),
  ]);
});
