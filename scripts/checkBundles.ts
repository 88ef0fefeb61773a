// Builds each phone's release bundle to Hermes bytecode, as Gradle and Xcode do,
// and checks from its source map what went into it.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { unlinkedOn } from './autolinking';
import {
  emptyBuildFolder,
  failIfAny,
  inProject,
  PLATFORMS,
  runTool,
  type PhonePlatform,
} from './toolchain';

const SHIPPED = /^\/(index\.js$|App\.tsx$|package\.json$|src\/|node_modules\/)/;

const HERMESC_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);

const build = (platform: PhonePlatform) => {
  const bundle = join(emptyBuildFolder('bundles', platform), 'main.jsbundle');
  const [map, bytecode] = [`${bundle}.map`, `${bundle}.hbc`];
  const options = {
    '--platform': platform,
    '--entry-file': inProject('index.js'),
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundle,
    '--sourcemap-output': map,
  };
  runTool('expo/bin/cli', ['export:embed', ...Object.entries(options).flat()]);
  execFileSync(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(map, 'utf8'),
  );
  // The bundler's own preludes have a name but no path.
  const files = sources.filter(source => source.startsWith('/'));
  return { files, bytes: statSync(bytecode).size };
};

for (const platform of PLATFORMS) {
  const { files, bytes } = build(platform);
  failIfAny(
    ['/index.js', '/App.tsx'].filter(file => !files.includes(file)),
    `The ${platform} bundle lacks:`,
  );
  failIfAny(
    files.filter(file => !SHIPPED.test(file)),
    `The ${platform} bundle holds development files:`,
  );
  failIfAny(
    unlinkedOn(platform).filter(name =>
      files.some(file => file.includes(`/node_modules/${name}/`)),
    ),
    `The ${platform} bundle holds libraries that are not linked there:`,
  );
  console.log(
    `${platform}: ${files.length} files, ${(bytes / 1e6).toFixed(1)} MB of bytecode`,
  );
}
