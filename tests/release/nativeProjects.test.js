import {execSync} from 'node:child_process';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {after, before, test} from 'node:test';
import {expect} from 'expect';

// Generates the Android and iOS projects as a build does, in a copy of the app.
// Nothing is compiled.

const SOURCES = ['package.json', 'app.json', 'app.config.js', 'plugins'];
const patched = fs.readdirSync('patches').map(name => name.split('+')[0]);

const root = fs.mkdtempSync(join(tmpdir(), 'native-projects-'));
after(() => fs.rmSync(root, {recursive: true}));

const copy = path => fs.cpSync(path, join(root, path), {recursive: true});
[...SOURCES, 'patches', 'src/assets'].forEach(copy);
fs.mkdirSync(join(root, 'node_modules'));
for (const name of fs.readdirSync('node_modules')) {
  const path = join('node_modules', name);
  if (patched.includes(name)) copy(path);
  else fs.symlinkSync(resolve(path), join(root, path));
}

const run = command =>
  execSync(`npx --no-install ${command}`, {
    cwd: root,
    stdio: 'pipe',
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://example.org',
    },
  });
const template = resolve('node_modules/expo/template.tgz');
const prebuild = () => run(`expo prebuild --no-install --template ${template}`);
before(prebuild);

const read = path => fs.readFileSync(join(root, path), 'utf8');
function source(folder, name) {
  const files = fs.readdirSync(join(root, folder), {recursive: true});
  return read(
    join(
      folder,
      files.find(file => file.endsWith(`/${name}`)),
    ),
  );
}

test('an alarm channel’s notifications are marked as alarms', () => {
  expect(
    source(
      'node_modules/expo-notifications/android',
      'ExpoNotificationBuilder.kt',
    ),
  ).toContain('builder.setCategory(NotificationCompat.CATEGORY_ALARM)');
});

test('the background check needs no network', () => {
  const folder = 'node_modules/expo-background-task';
  expect(source(folder, 'BackgroundTaskScheduler.kt')).toContain(
    'setRequiredNetworkType(NetworkType.NOT_REQUIRED)',
  );
  expect(source(folder, 'BackgroundTaskScheduler.swift')).toContain(
    'requiresNetworkConnectivity = false',
  );
});

test('the box’s service holds only a timed wake lock, and asks to be restarted', () => {
  const folder = 'node_modules/react-native-background-actions/android';
  const service = source(folder, 'RNBackgroundActionsTask.java');
  expect(service).not.toContain('super.onStartCommand');
  expect(service).toContain('return START_REDELIVER_INTENT');
  expect(source(folder, 'BackgroundActionsModule.java')).toMatch(
    /void stayAwake\([^]+wakeLock\.acquire\(\(long\) milliseconds\)/,
  );
});

test('a patched package that ships compiled is built from its source', () => {
  const precompiled = patched.filter(name =>
    fs.existsSync(join('node_modules', name, 'local-maven-repo')),
  );
  expect(precompiled).toContain('expo-notifications');
  for (const platform of ['android', 'apple']) {
    const {configuration} = JSON.parse(
      run(`expo-modules-autolinking resolve -p ${platform} --json`),
    );
    expect(configuration.buildFromSource).toEqual(precompiled);
  }
});

test('both apps hold the dose sound, which is short enough for iOS', () => {
  const wav = fs.readFileSync(
    join(root, 'android/app/src/main/res/raw/dose.wav'),
  );
  expect(wav.readUInt32LE(40) / wav.readUInt32LE(28)).toBeLessThan(30);
  expect(read('ios/MedicineReminder.xcodeproj/project.pbxproj')).toContain(
    'dose.wav in Resources',
  );
});

test('iOS has scenes, and starts the JavaScript without one', () => {
  expect(read('ios/MedicineReminder/Info.plist')).toContain(
    'EXExpoAppSceneDelegate',
  );
  const delegate = read('ios/MedicineReminder/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).toMatch(/didFinishLaunching[^}]+initializeReactHost\(/);
  expect(delegate).not.toContain('startReactNative');
});

test('Android’s store is larger than its usual 6 MB', () => {
  expect(read('android/gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=200',
  );
});

test('a patch that no longer applies stops the build', () => {
  const file =
    'node_modules/expo-background-task/ios/BackgroundTaskScheduler.swift';
  fs.writeFileSync(join(root, file), '// Rewritten\n');
  expect(() => prebuild()).toThrow(/patch-package/);
});
