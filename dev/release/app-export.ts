import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../support/expo-cli';
import { MOBILE_DIRECTORY } from '../support/paths';

export const EXAMPLE_API_URL = 'https://feed.example.com';

export type PhonePlatform = 'android' | 'ios';

export interface AppExport {
  bytecode: Buffer;
  assetByteCount: number;
  /** The path of each bundled module, from the repository root. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

async function readExport(directory: string, platform: PhonePlatform): Promise<AppExport> {
  const { fileMetadata } = await readJson<ExportMetadata>(path.join(directory, 'metadata.json'));
  const bundlePath = path.join(directory, fileMetadata[platform].bundle);
  const assetPaths = new Set(fileMetadata[platform].assets.map((asset) => asset.path));
  const assetStats = await Promise.all(
    [...assetPaths].map((assetPath) => stat(path.join(directory, assetPath))),
  );
  return {
    bytecode: await readFile(bundlePath),
    assetByteCount: assetStats.reduce((byteCount, { size }) => byteCount + size, 0),
    sourcePaths: (await readJson<{ sources: string[] }>(`${bundlePath}.map`)).sources,
  };
}

/** Runs `expo export` into a temporary directory and returns what it produced. */
export async function exportApp(platform: PhonePlatform, apiUrl: string): Promise<AppExport> {
  const directory = await mkdtemp(path.join(tmpdir(), 'ngwee-export-'));
  const outputDirectory = path.join(directory, 'output');
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  try {
    await runExpo(
      MOBILE_DIRECTORY,
      [
        'export',
        '-p',
        platform,
        '--source-maps',
        '--output-dir',
        outputDirectory,
        ...bytecodeArguments,
      ],
      // Metro caches inlined variables in TMPDIR, where a later release build must not find `apiUrl`.
      { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_DOTENV: '1', NODE_ENV: undefined, TMPDIR: directory },
    );
    return await readExport(outputDirectory, platform);
  } finally {
    await rm(directory, { recursive: true });
  }
}
