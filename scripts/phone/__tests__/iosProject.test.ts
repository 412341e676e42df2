import { existsSync } from 'node:fs';
import { parse } from 'plist';
import xcode from 'xcode';
import { displayName, name as appName } from '../../../app.json';
import { readText, readXml } from './projectFiles';

const readPlist = name => parse(readText(`ios/DueAshore/${name}`));
const info = readPlist('Info.plist');
const appDelegate = readText('ios/DueAshore/AppDelegate.swift');
const podfile = readText('ios/Podfile');
const project = xcode.project('ios/DueAshore.xcodeproj/project.pbxproj').parseSync();

function pathsIn(buildPhase) {
  return buildPhase.files
    .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
    .map(reference => project.pbxFileReferenceSection()[reference].path);
}

const sources = pathsIn(project.pbxSourcesBuildPhaseObj());
const resources = pathsIn(project.pbxResourcesBuildPhaseObj());

test.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('%s gives a reason', key => {
  expect(info[key]).toMatch(/\w.*\.$/);
});

test('tracking, first aid and the signal light may run in the background', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['audio', 'bluetooth-central', 'fetch', 'location'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('the home screen shows the name of the app', () => {
  expect(info.CFBundleDisplayName).toBe(displayName);
});

test('the icon font is one that its pod bundles', () => {
  const fonts = 'node_modules/@react-native-vector-icons/ionicons/fonts';
  expect(existsSync(`${fonts}/${info.UIAppFonts[0]}`)).toBe(true);
});

test('the scene delegate that the plist names is compiled', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, className] = scene.UISceneDelegateClassName.split('.');
  expect(sources).toContain(`DueAshore/${className}.swift`);
});

test.each([...sources, ...resources])('%s, which the project builds, exists', path => {
  expect(existsSync(`ios/${path}`)).toBe(true);
});

test.each(['../src/assets/audio/raw', 'DueAshore/PrivacyInfo.xcprivacy'])('%s is bundled', path => {
  expect(resources).toContain(path);
});

test('the privacy manifest declares precise location', () => {
  const collected = readPlist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes;
  const types = collected.map(entry => entry.NSPrivacyCollectedDataType);
  expect(types).toContain('NSPrivacyCollectedDataTypePreciseLocation');
});

test.each(['Debug', 'Release'])('a %s build may send time-sensitive reminders', build => {
  const entitlements = parse(
    readText(`ios/${project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', build)}`),
  );
  expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test("the tracker's licence comes from the untracked keys", () => {
  expect(info.TSLocationManagerLicense).toBe('$(TRACKER_LICENCE)');
  expect(readText('ios/Project.xcconfig')).toContain('#include? "Keys.xcconfig"');
});

test("the launch screen's picture is in the asset catalogue", () => {
  const { image } = readXml('ios/DueAshore/LaunchScreen.storyboard').document.resources;
  expect(existsSync(`ios/DueAshore/Images.xcassets/${image.name}.imageset`)).toBe(true);
});

test.each([
  'Bluetooth',
  'Contacts',
  'LocationAccuracy',
  'LocationAlways',
  'LocationWhenInUse',
  'Notifications',
])('the handler for the %s permission is compiled in', handler => {
  const [, handlers] = podfile.match(/setup_permissions\(%w\[([^\]]+)/);
  expect(handlers.split(/\s+/)).toContain(handler);
});

test.each(['pre_install', 'post_install'])("Mapbox's %s hook runs", hook => {
  expect(podfile).toContain(`$RNMapboxMaps.${hook}(installer)`);
});

test('the window shows the component that JavaScript registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

test('only a debug build loads the dev entry', () => {
  expect(appDelegate).toMatch(/#if DEBUG\n.*forBundleRoot: "dev\/phone\/index"\)\n#else/);
});
