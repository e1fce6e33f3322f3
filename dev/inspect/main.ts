import { readFile } from 'node:fs/promises';

import { inspectDoses, inspectEffects, inspectIndices, inspectPhDoses } from './chemistryCommands';
import { InputError } from './inputError';
import { inspectPlans } from './planCommand';

// The app shows UTC times in the device's zone. In this zone they print as the file has them.
process.env.TZ = 'UTC';

/** A command maps a file's bytes to a JSON value, or to a promise of one. */
const COMMANDS = new Map<string, (file: Uint8Array) => unknown>([
  ['ph-doses', inspectPhDoses],
  ['effects', inspectEffects],
  ['indices', inspectIndices],
  ['doses', inspectDoses],
  ['plans', inspectPlans],
  // Loaded on demand, because the translations slow the other commands' start.
  ['log', async (file) => (await import('./logCommand')).inspectLog(file)],
]);

async function runCommand([name = '', path]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command || !path) {
    throw new InputError(`Usage: npm run -s inspect -- ${[...COMMANDS.keys()].join('|')} FILE`);
  }
  const file = await readFile(path).catch((error: Error) => {
    throw new InputError(error.message);
  });
  console.log(JSON.stringify(await command(file)));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
});
