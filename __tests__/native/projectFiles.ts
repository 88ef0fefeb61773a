import {
  DOMParser,
  onErrorStopParsing,
  type Document,
  type Element,
} from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { inProject } from '../../scripts/toolchain';
import { LANGUAGES } from '../../src/types/settings';

export const ANDROID_MAIN = 'android/app/src/main';
export const XCODE_PROJECT = 'ios/Stampwell.xcodeproj/project.pbxproj';

export const LANGUAGE_TAGS = LANGUAGES.map(language =>
  language === 'zh' ? 'zh-Hans' : language,
).sort();

export const readText = (path: string) => readFileSync(inProject(path), 'utf8');

export const parseXml = (text: string) =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(
    text,
    'text/xml',
  );

export const readXml = (path: string) => parseXml(readText(path));

export const readPlist = (name: string) =>
  plist.parse(readText(`ios/Stampwell/${name}`)) as plist.PlistObject;

/** The attributes of each element with this tag. */
export const elements = (parent: Document | Element, tag: string) =>
  [...parent.getElementsByTagName(tag)].map(element =>
    Object.fromEntries(
      [...element.attributes].map(({ name, value }) => [name, value]),
    ),
  );

export const readXcodeProject = () =>
  xcode.project(inProject(XCODE_PROJECT)).parseSync();

/** The names of the files that Xcode copies into the app. */
export const iosResources = (): string[] =>
  readXcodeProject()
    .pbxResourcesBuildPhaseObj()
    .files.map(({ comment }: { comment: string }) =>
      comment.replace(' in Resources', ''),
    );

export const iosSetting = (name: string, configuration = 'Release'): string =>
  String(readXcodeProject().getBuildProperty(name, configuration));
