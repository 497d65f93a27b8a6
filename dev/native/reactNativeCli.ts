import {execFileSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output. Throws if the exit code is not 0. */
export function runNodeScript(
  scriptPath: string,
  scriptArguments: string[],
): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    encoding: 'utf8',
  });
}

export function runReactNativeCli(cliArguments: string[]): string {
  return runNodeScript('node_modules/react-native/cli.js', cliArguments);
}
