import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs the Expo CLI offline and without prompts. Rejects with its error output if it fails. */
export async function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string | undefined> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
