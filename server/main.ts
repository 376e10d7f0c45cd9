import { answerTo } from './command';
import { readSettings, StartupError } from './settings';
import { startServer } from './start';

async function main() {
  const answer = answerTo(process.argv.slice(2));
  if (answer) return console.log(answer);
  const settings = readSettings(process.env);
  // Heard from the outset: dying halfway through the first start would leave half a database.
  const askedToStop = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const server = await startServer(settings);
  console.log(`Listening on ${server.url}`);
  await askedToStop;
  await server.stop();
  process.exit(0);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
