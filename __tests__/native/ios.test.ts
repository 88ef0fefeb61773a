import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { inProject } from '../../scripts/toolchain';
import {
  elements,
  iosResources,
  iosSetting,
  LANGUAGE_TAGS,
  readPlist,
  readText,
  readXml,
  XCODE_PROJECT,
} from './projectFiles';

const CATALOG = 'ios/Stampwell/Images.xcassets';
const info = readPlist('Info.plist');

describe('usage strings', () => {
  const KEYS = [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];

  const stringsFile = (language: string) =>
    `Stampwell/${language}.lproj/InfoPlist.strings`;

  const stringsIn = (language: string) => {
    const lines = readText(`ios/${stringsFile(language)}`).matchAll(
      /^"(\w+)" = "([^"]+)";$/gm,
    );
    return Object.fromEntries([...lines].map(([, key, text]) => [key, text]));
  };

  it('explains the camera, Face ID and photos, and nothing else', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(KEYS);
    expect(info).toMatchObject(stringsIn('en'));
  });

  it("lists the app's languages", () => {
    expect(info.CFBundleLocalizations).toEqual(LANGUAGE_TAGS);
  });

  it.each(LANGUAGE_TAGS)('ships them in %s', language => {
    expect(Object.keys(stringsIn(language))).toEqual(KEYS);
    expect(readText(XCODE_PROJECT)).toContain(stringsFile(language));
    expect(iosResources()).toContain('InfoPlist.strings');
  });

  it("compiles in only the camera's permission handler", () => {
    expect(readText('ios/Podfile').match(/^setup_permissions.*/gm)).toEqual([
      "setup_permissions(['Camera'])",
    ]);
  });
});

it('is entitled to its own iCloud container, and nothing else', () => {
  const containers = [`iCloud.${iosSetting('PRODUCT_BUNDLE_IDENTIFIER')}`];
  expect(readPlist('Stampwell.entitlements')).toEqual({
    'com.apple.developer.icloud-container-environment': 'Production',
    'com.apple.developer.icloud-container-identifiers': containers,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': containers,
  });
});

it.each(['Debug', 'Release'])('signs %s with the entitlements', build => {
  expect(iosSetting('CODE_SIGN_ENTITLEMENTS', build)).toBe(
    'Stampwell/Stampwell.entitlements',
  );
});

describe('the privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  it('ships, and declares no tracking and no collected data', () => {
    expect(iosResources()).toContain('PrivacyInfo.xcprivacy');
    expect(manifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('gives a reason for %s', (category, reason) => {
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});

it('uses the scene life cycle, which iOS 27 requires', () => {
  expect(info.UIApplicationSceneManifest).toHaveProperty(
    'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    'EXExpoAppSceneDelegate',
  );
  expect(readText('ios/Stampwell/AppDelegate.swift')).toContain(
    'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
});

it('has an icon that the App Store accepts', async () => {
  const icon = sharp(inProject(CATALOG, 'AppIcon.appiconset/light.png'));
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

it('ships a launch screen, with its logo and colour', () => {
  const file = `${info.UILaunchStoryboardName}.storyboard`;
  const storyboard = readXml(`ios/Stampwell/${file}`);
  const assets = [
    ...elements(storyboard, 'image').map(({ name }) => `${name}.imageset`),
    ...elements(storyboard, 'namedColor').map(({ name }) => `${name}.colorset`),
  ];
  expect(iosResources()).toContain(file);
  expect(assets.filter(name => existsSync(inProject(CATALOG, name)))).toEqual([
    'LaunchLogo.imageset',
    'Page.colorset',
  ]);
});
