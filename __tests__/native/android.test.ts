import { strFromU8, unzipSync } from 'fflate';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import { linkedLibraries } from '../../scripts/autolinking';
import { inProject } from '../../scripts/toolchain';
import { PALETTES } from '../../src/config/palette';
import {
  ANDROID_MAIN,
  elements,
  LANGUAGE_TAGS,
  parseXml,
  readText,
  readXml,
} from './projectFiles';

const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const [application] = elements(readXml(MANIFEST), 'application');
const resource = (name: string) => readXml(`${ANDROID_MAIN}/res/${name}.xml`);

const filesIn = (folder: string, pattern: RegExp) =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true }) : [])
    .map(name => join(folder, String(name)))
    .filter(path => pattern.test(path));

describe('permissions', () => {
  const USED = [
    'ACCESS_NETWORK_STATE',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ];

  const permissionsIn = (xml: string, mergeRule?: 'remove') =>
    elements(parseXml(xml), 'uses-permission')
      .filter(permission => permission['tools:node'] === mergeRule)
      .map(permission =>
        permission['android:name']?.replace('android.permission.', ''),
      );

  const packedManifests = (aar: string) =>
    Object.values(
      unzipSync(readFileSync(aar), {
        filter: ({ name }) => name === 'AndroidManifest.xml',
      }),
    ).map(bytes => strFromU8(bytes));

  const libraryManifests = () =>
    linkedLibraries('android')
      .flatMap(library => library.androidFolders)
      .flatMap(folder => [
        ...filesIn(join(folder, 'src/main'), /AndroidManifest\w*\.xml$/).map(
          readText,
        ),
        ...filesIn(join(folder, 'libs'), /\.aar$/).flatMap(packedManifests),
      ]);

  it('asks only for those that the app uses', () => {
    expect(permissionsIn(readText(MANIFEST)).sort()).toEqual(USED);
  });

  it('removes exactly the others that libraries merge in', () => {
    const extras = libraryManifests()
      .flatMap(xml => permissionsIn(xml))
      .filter(name => !USED.includes(name ?? ''));
    expect(new Set(permissionsIn(readText(MANIFEST), 'remove'))).toEqual(
      new Set(extras),
    );
  });

  it('allows no plain HTTP in a release', () => {
    expect(application).toMatchObject({
      'android:usesCleartextTraffic': 'false',
    });
  });
});

describe("the system's backup", () => {
  const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external'].map(
    domain => ({ domain, path: '.' }),
  );
  const USER_DATA = [
    { domain: 'file', path: '.' },
    { domain: 'database', path: 'RKStorage' },
  ];

  it('is given its rules in both formats', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
  });

  it.each([
    ['cloud-backup', { include: [], exclude: EVERYTHING }],
    ['device-transfer', { include: USER_DATA, exclude: [] }],
  ])('takes data only to a new phone from Android 12: %s', (tag, rules) => {
    const sections = [
      ...resource('xml/data_extraction_rules').getElementsByTagName(tag),
    ];
    expect(
      sections.map(section => ({
        include: elements(section, 'include'),
        exclude: elements(section, 'exclude'),
      })),
    ).toEqual([rules]);
  });

  it('takes data only to a new phone on Android 9 to 11', () => {
    expect(elements(resource('xml-v28/backup_rules'), 'include')).toEqual(
      USER_DATA.map(rule => ({
        ...rule,
        requireFlags: 'deviceToDeviceTransfer',
      })),
    );
  });

  it('takes nothing on Android 7 and 8', () => {
    const rules = resource('xml/backup_rules');
    expect(elements(rules, 'include')).toEqual([]);
    expect(elements(rules, 'exclude')).toEqual(EVERYTHING);
  });
});

describe('resources', () => {
  it('has each one that the manifest, another resource or a notification names', () => {
    const files = filesIn(inProject(ANDROID_MAIN, 'res'), /\.(xml|png)$/);
    const xmlFiles = files.filter(path => path.endsWith('.xml'));
    const defined = [
      ...files.map(
        path => `@${basename(dirname(path)).split('-')[0]}/${parse(path).name}`,
      ),
      ...xmlFiles
        .map(readXml)
        .flatMap(xml =>
          ['color', 'string', 'style'].flatMap(tag =>
            elements(xml, tag).map(({ name }) => `@${tag}/${name}`),
          ),
        ),
    ];
    // Those named abc_ come with AppCompat.
    const named = [MANIFEST, ...xmlFiles].flatMap(
      path => readText(path).match(/@\w+\/(?!abc_)\w+/g) ?? [],
    );

    expect(defined).toEqual(
      expect.arrayContaining([...named, '@drawable/ic_notification']),
    );
  });

  it("lists the app's languages", () => {
    const locales = elements(resource('xml/locale_config'), 'locale');
    expect(application).toMatchObject({
      'android:localeConfig': '@xml/locale_config',
    });
    expect(locales.map(locale => locale['android:name'])).toEqual(
      LANGUAGE_TAGS,
    );
  });

  it.each([
    ['values', PALETTES.light],
    ['values-night', PALETTES.dark],
  ])("has the palette's colours in %s", (folder, { brand, page }) => {
    const colours = readText(`${ANDROID_MAIN}/res/${folder}/colors.xml`);
    expect(colours).toContain(`<color name="brand">${brand}</color>`);
    expect(colours).toContain(`<color name="page">${page}</color>`);
  });
});

it('signs a release only with the key from outside the repository', () => {
  const gradle = readText('android/app/build.gradle');
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
  expect(gradle.match(/\w+Password.*/g)).toEqual([
    'storePassword = uploadKey.STORE_PASSWORD',
    'keyPassword = uploadKey.KEY_PASSWORD',
  ]);
});
