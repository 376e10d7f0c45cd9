import { backupCommand, restoreCommand } from './backup/commands';
import { readCommand } from './command';
import { readSettings, StartupError, type Settings } from './settings';
import { explainFailure, startServer } from './start';

const STOP_WITHIN_MS = 20_000;

async function serve(settings: Settings) {
  // Heard from the outset: dying halfway through the first start would leave half a database.
  const askedToStop = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const server = await startServer(settings);
  console.log(`Listening on ${server.url}`);
  await askedToStop;
  // A database that has stopped answering must not keep the process alive.
  setTimeout(() => process.exit(1), STOP_WITHIN_MS);
  await server.stop();
}

async function main() {
  const command = readCommand(process.argv.slice(2));
  if (command.name === 'print') return console.log(command.text);
  const settings = readSettings(process.env);
  if (command.name === 'serve') await serve(settings);
  else {
    const working =
      command.name === 'backup'
        ? backupCommand(settings, command.file)
        : restoreCommand(settings, command.file);
    console.log((await working.catch(explainFailure(`The ${command.name} failed`))).join('\n'));
  }
  process.exit(0);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
