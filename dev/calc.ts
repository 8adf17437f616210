// Runs the app's calculators on JSON lines from standard input. See docs/adding-a-calculator.md.
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { BUNDLED_PACK } from '../mobile/src/rate-pack/bundled-pack';
import { answerRequest } from './calc/answer-request';
import { readPack } from './calc/read-pack';

async function runCalc(): Promise<void> {
  const { values } = parseArgs({ options: { pack: { type: 'string' } } });
  // npm runs scripts from the package root; INIT_CWD is where the user typed the command.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const pack =
    values.pack === undefined
      ? BUNDLED_PACK
      : readPack(path.resolve(workingDirectory, values.pack));
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') {
      console.log(JSON.stringify(answerRequest(line.trim(), pack)));
    }
  }
}

runCalc().catch((error: unknown) => {
  console.error(`calc: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
