// Runs the steps of a native build that need only Node: autolinking and codegen.
import {
  librariesInstalledTwice,
  linkedLibraries,
  unlinkedOn,
} from './autolinking';
import {
  emptyBuildFolder,
  failIfAny,
  inProject,
  PLATFORMS,
  runTool,
} from './toolchain';

failIfAny(librariesInstalledTwice(), 'Native libraries are installed twice:');

for (const platform of PLATFORMS) {
  const linked = new Set(linkedLibraries(platform).map(({ name }) => name));
  failIfAny(
    unlinkedOn(platform).filter(name => linked.has(name)),
    `The ${platform} app links the other phone's libraries:`,
  );

  runTool('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${inProject()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${emptyBuildFolder('codegen', platform)}`,
  ]);
  console.log(`${platform}: ${linked.size} libraries linked, code generated`);
}
