import { findBundleViolations } from './bundleContents';

const FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold']
  .map((weight) => `/node_modules/inter/Inter_${weight}.ttf`)
  .concat('/node_modules/icons/Ionicons.ttf');
const SOURCES = ['/index.ts', '/node_modules/library/dev/index.js', ...FONTS];

test('a release bundle has no violations', () => {
  expect(findBundleViolations(4_999_999, SOURCES)).toEqual([]);
});

test('a bundle of 5 MB is a violation', () => {
  expect(findBundleViolations(5_000_000, SOURCES)).toEqual([expect.stringContaining('size')]);
});

test('a module from dev/ is a violation', () => {
  expect(findBundleViolations(1, [...SOURCES, '/dev/sampleData.ts'])).toEqual([
    'Unexpected development module: /dev/sampleData.ts',
  ]);
});

test('an additional font is a violation', () => {
  expect(findBundleViolations(1, [...SOURCES, '/fonts/Inter_900Black.ttf'])).toEqual([
    'Unexpected font: Inter_900Black.ttf',
  ]);
});

test('a source map without the entry module is a violation', () => {
  expect(findBundleViolations(1, FONTS)).toEqual(['Missing entry module: /index.ts']);
});
