import { findBundleViolations } from './bundleRules';

const appSource = "import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';";

test.each([
  'dev/stand-ins/clock.ts',
  'tests/support/builders.ts',
  'bench/seed.ts',
  'src/domain/money.test.ts',
  'node_modules/@expo-google-fonts/mukta/200ExtraLight/Mukta_200ExtraLight.ttf',
  'node_modules/@expo/vector-icons/build/vendor/Fonts/Ionicons.ttf',
  'node_modules/dayjs/locale/pt-br.js',
])('a bundle must not contain %s', (path) => {
  expect(findBundleViolations({ paths: [path], appSource })).toEqual([
    expect.stringContaining(path),
  ]);
});

test.each([
  'src/App.tsx',
  'src/i18n/locales/mr/common.json',
  'node_modules/@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf',
  'node_modules/@formatjs/intl-pluralrules/locale-data/hi.js',
  'node_modules/expo/src/dev/index.ts',
])('a bundle may contain %s', (path) => {
  expect(findBundleViolations({ paths: [path], appSource })).toEqual([]);
});
