import { EXAMPLE_API_URL, exportApp, type AppExport } from './app-export';

const EXPORT_TIMEOUT_MS = 900_000;

test.each([
  ['a missing', ''],
  ['an HTTP', 'http://feed.example.com'],
  ['a malformed', 'https://'],
])('a release build refuses %s API address', async (_description, apiUrl) => {
  await expect(exportApp('android', apiUrl)).rejects.toThrow(
    'A release build needs an https:// URL in EXPO_PUBLIC_API_URL',
  );
});

describe.each(['android', 'ios'] as const)('the %s export', (platform) => {
  let appExport: AppExport;

  beforeAll(async () => {
    appExport = await exportApp(platform, EXAMPLE_API_URL);
  }, EXPORT_TIMEOUT_MS);

  test('contains the app and its API address', () => {
    expect(appExport.sourcePaths).toContain('/mobile/src/App.tsx');
    expect(appExport.bytecode.includes(EXAMPLE_API_URL)).toBe(true);
  });

  test('contains no stand-in, test or browser code', () => {
    const pattern = /^\/(dev|e2e|mobile\/test-support)\/|\.test\.tsx?$|\/react-native-web\//;

    expect(appExport.sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
  });
});
