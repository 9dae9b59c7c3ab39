import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

let folder;
const read = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: folder,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});
afterAll(() => rmSync(folder, { recursive: true }));

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*android\.permission\.(\w+)[^>]*>/g)].map(
    ([tag, name]) => ({
      name,
      isRemoved: tag.includes('tools:node="remove"'),
    }),
  );

test('an Android release asks only for what the reminder and the haptic need', () => {
  const libraries = readdirSync('node_modules')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path));
  const all = [
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
    ...libraries,
  ].flatMap((path) => permissionsIn(read(path)));
  const removed = all.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const left = new Set(all.map(({ name }) => name).filter((name) => !removed.includes(name)));

  expect(removed).toContain('INTERNET');
  expect([...left].sort()).toEqual([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('a debug build can still reach Metro', () => {
  expect(permissionsIn(read('android/app/src/main/AndroidManifest.xml'))).toContainEqual({
    name: 'INTERNET',
    isRemoved: false,
  });
});

test("Gradle is given Notifee's Maven folder and its icon", () => {
  const [, maven] = read('android/build.gradle').match(/url "\$rootDir\/(.*notifee.*)"/);
  expect(existsSync(join(folder, 'android', maven, 'app/notifee/core'))).toBe(true);
  expect(read('android/app/src/main/res/drawable/ic_reminder.xml')).toContain('<vector');
});

test('the iOS app runs on tablets and follows the system theme', () => {
  expect(read('ios/ItalianVerbLearning.xcodeproj/project.pbxproj')).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
  expect(read('ios/ItalianVerbLearning/Info.plist')).toMatch(
    /UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
  );
});
