import { readdirSync } from 'node:fs';
import { name as appName } from '../../../app.json';
import { readText, readXml } from './projectFiles';

const MAIN = 'android/app/src/main';
const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
const activity = readText(`${MAIN}/java/com/dueashore/app/MainActivity.kt`);
const appGradle = readText('android/app/build.gradle');
const resources = readdirSync(`${MAIN}/res`, { recursive: true });
const xmlResources = resources.filter(path => path.endsWith('.xml'));

function permission(name) {
  return manifest['uses-permission'].find(entry => entry.name === `android.permission.${name}`);
}

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
])('%s is declared for every version', name => {
  expect(permission(name)).not.toHaveProperty('maxSdkVersion');
});

// Play restricts the first two, and the photo picker cannot open the camera if the third is there.
test.each(['READ_SMS', 'USE_EXACT_ALARM', 'CAMERA'])('%s is not declared', name => {
  expect(permission(name)).toBeUndefined();
});

test("the app's data is neither backed up nor transferred", () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test("the tracker's licence comes from the untracked keys", () => {
  expect(manifest.application['meta-data']).toEqual({
    name: 'com.transistorsoft.locationmanager.license',
    value: '${trackerLicence}',
  });
  expect(appGradle).toContain('manifestPlaceholders["trackerLicence"] = keys');
});

test('a release is not signed with the debug key', () => {
  expect(appGradle).toMatch(/release \{\s+signingConfig signingConfigs.release/);
});

test('both location libraries get one version of Play services', () => {
  expect(readText('android/build.gradle')).toMatch(/playServicesLocationVersion = "21\./);
});

test('the first-aid clips are resources', () => {
  expect(appGradle).toContain('main.res.srcDir("../../src/assets/audio")');
});

test('every clip has a name that Android accepts', () => {
  const clips = readdirSync('src/assets/audio/raw');
  expect(clips.filter(clip => !/^[a-z][a-z0-9_]*\.mp3$/.test(clip))).toEqual([]);
});

test.each(xmlResources)('%s is well formed', path => {
  expect(() => readXml(`${MAIN}/res/${path}`)).not.toThrow();
});

test('the notification icon that the adapters name exists', () => {
  expect(resources).toContain('drawable-xxhdpi/ic_notification.png');
});

test('the activity shows the component that JavaScript registers', () => {
  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('the activity starts the timers task that JavaScript registers', () => {
  const [, task] = readText('src/native/backgroundTimers.ts').match(/TASK = '(\w+)'/);
  expect(activity).toContain(`"${task}"`);
});

test('react-native-screens is set up before the activity is restored', () => {
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super.onCreate/);
});

test('a debug build loads the dev entry', () => {
  const application = readText(`${MAIN}/java/com/dueashore/app/MainApplication.kt`);
  expect(application).toContain('jsMainModulePath = "dev/phone/index"');
});
