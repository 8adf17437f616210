import { parseArgs } from 'node:util';

import { DEFAULT_SCENARIO, FX_MODES, PACK_MODES, parseMode } from './stand-in-feed/scenario';
import { startStandInFeed } from './stand-in-feed/server';
import { startMetro } from './support/expo-cli';
import { DEV_DIRECTORY } from './support/paths';
import { ProcessGroup } from './support/process-group';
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

  new ProcessGroup().add(
    startMetro(DEV_DIRECTORY, ['--localhost', '--port', values.port], {
      EXPO_PUBLIC_API_URL: apiUrl,
    }),
  );
});
