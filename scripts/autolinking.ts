import config from '../react-native.config';
import { runTool, type PhonePlatform } from './toolchain';

interface Answers {
  'react-native-config': {
    dependencies: Record<
      string,
      { platforms: { android?: { sourceDir: string } } }
    >;
  };
  resolve: {
    modules: { packageName: string; projects?: { sourceDir: string }[] }[];
  };
  verify: { duplicates: { name: string }[] };
}

const ask = <Command extends keyof Answers>(
  command: Command,
  platform: string,
): Answers[Command] =>
  JSON.parse(
    runTool('expo/bin/autolinking', [
      command,
      '--json',
      '--platform',
      platform,
    ]),
  );

/** The libraries that Gradle or CocoaPods would link, with the folders of their Android projects. */
export const linkedLibraries = (platform: PhonePlatform) => {
  const { dependencies } = ask('react-native-config', platform);
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  return [
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidFolders: platforms.android ? [platforms.android.sourceDir] : [],
    })),
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidFolders: projects.map(project => project.sourceDir),
    })),
  ];
};

export const librariesInstalledTwice = () =>
  ask('verify', 'native').duplicates.map(library => library.name);

export const unlinkedOn = (platform: PhonePlatform) =>
  Object.entries<{ platforms: Partial<Record<PhonePlatform, null>> }>(
    config.dependencies,
  )
    .filter(([, { platforms }]) => platforms[platform] === null)
    .map(([name]) => name);
