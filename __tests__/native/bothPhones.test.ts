import { resolveEntryPoint } from 'expo/config/paths';
import { existsSync } from 'node:fs';
import { version } from '../../package.json';
import { inProject, PLATFORMS } from '../../scripts/toolchain';
import { FONTS } from '../../src/config/typography';
import {
  iosResources,
  iosSetting,
  readPlist,
  readText,
  readXcodeProject,
  XCODE_PROJECT,
} from './projectFiles';

const gradle = readText('android/app/build.gradle');
const androidSetting = (name: string) =>
  gradle.match(new RegExp(`^ +${name} '?([^'\\s]+)`, 'm'))?.[1];

describe.each(['Debug', 'Release'])('a %s build', build => {
  it('has one app id on both phones', () => {
    expect(androidSetting('applicationId')).toBe('app.stampwell');
    expect(iosSetting('PRODUCT_BUNDLE_IDENTIFIER', build)).toBe(
      'app.stampwell',
    );
  });

  it("has package.json's version", () => {
    expect(androidSetting('versionName')).toBe(version);
    expect(iosSetting('MARKETING_VERSION', build)).toBe(version);
    expect(readPlist('Info.plist').CFBundleShortVersionString).toBe(
      '$(MARKETING_VERSION)',
    );
  });

  it('has one build number on both phones', () => {
    expect(iosSetting('CURRENT_PROJECT_VERSION', build)).toBe(
      androidSetting('versionCode'),
    );
  });
});

describe('the entry file', () => {
  it('is index.js in a release', () => {
    expect(gradle).toContain("entryFile = file('../../index.js')");
    expect(readText(XCODE_PROJECT)).toContain(
      String.raw`ENTRY_FILE=\"$PROJECT_ROOT/index.js\"`,
    );
  });

  it.each(PLATFORMS)('is index.js when Metro serves %s', platform => {
    expect(resolveEntryPoint(inProject(), { platform })).toBe(
      inProject('index.js'),
    );
  });
});

describe('fonts', () => {
  const FOLDER = inProject('src/assets/fonts');
  const files = Object.values(FONTS)
    .map(family => `${family}.ttf`)
    .sort();

  it.each(files)('has %s, named after its family', file => {
    expect(existsSync(inProject(FOLDER, file))).toBe(true);
  });

  it('embeds them on Android', () => {
    expect(inProject('android/app', androidSetting('from') ?? '')).toBe(FOLDER);
  });

  it('embeds and registers them on iOS, with the icon font', () => {
    const { path } = readXcodeProject().pbxGroupByName('Fonts');
    expect(inProject('ios', path)).toBe(FOLDER);
    expect(iosResources()).toEqual(expect.arrayContaining(files));
    expect(readPlist('Info.plist').UIAppFonts).toEqual([
      'Feather.ttf',
      ...files,
    ]);
  });
});
