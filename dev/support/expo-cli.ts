import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { promisify } from 'node:util';

type Environment = Record<string, string | undefined>;

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
/** The project uses no Expo service, and without internet the CLI would fail on its first request. */
const DEFAULT_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo command without prompts. Rejects with its error output if it fails. */
export async function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Environment = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, CI: '1', ...environment },
  });
}

/** Starts Metro on this process's terminal. */
export function startMetro(
  projectDirectory: string,
  commandArguments: string[],
  environment: Environment,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });
}
