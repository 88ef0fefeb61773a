import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const inProject = (...path: string[]) =>
  resolve(__dirname, '..', ...path);

export const emptyBuildFolder = (...path: string[]) => {
  const folder = inProject('build', ...path);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
};

/** Runs a package's script in the project's folder, and returns what it printed. */
export const runTool = (script: string, args: string[]) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: inProject(),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });

export const failIfAny = (culprits: string[], problem: string) => {
  if (culprits.length === 0) return;
  console.error([problem, ...culprits].join('\n  '));
  process.exitCode = 1;
};
