import { readSettings, StartupError } from './settings';
import { startServer } from './start';

async function main() {
  const server = await startServer(readSettings(process.env));
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
  console.log(`Listening on ${server.url}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
