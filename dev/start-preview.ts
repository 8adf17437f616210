import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { DEFAULT_SCENARIO, FX_MODES, PACK_MODES, parseMode } from './stand-in-feed/scenario';
import { startStandInFeed } from './stand-in-feed/server';
import { EXPO_CLI_PATH } from './support/expo-cli';
import { DEV_DIRECTORY } from './support/paths';
import { runCommand } from './support/run-command';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      pack: { type: 'string', default: DEFAULT_SCENARIO.pack },
      fx: { type: 'string', default: DEFAULT_SCENARIO.fx },
      port: { type: 'string', default: '8082' },
      'api-url': { type: 'string' },
    },
  });
  const scenario = {
    pack: parseMode('pack', values.pack, PACK_MODES),
    fx: parseMode('fx', values.fx, FX_MODES),
  };
  const feed = await startStandInFeed();
  feed.setScenario(scenario);
  const apiUrl = values['api-url'] ?? feed.url;
  console.log(`Preview: http://localhost:${values.port}  Feed: ${apiUrl}`);

  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', values.port],
    { cwd: DEV_DIRECTORY, env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl }, stdio: 'inherit' },
  );
  process.on('SIGTERM', () => metro.kill());
  await once(metro, 'exit');
  await feed.close();
  process.exitCode = metro.exitCode ?? 0;
});
