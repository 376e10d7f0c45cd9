import { refusal, startProvider } from '../../support/provider';
import { startStandIn } from '../../support/standIn';

// A server with two sign-in providers, of which Hazel refuses everyone.
async function main() {
  const [oak, hazel] = await Promise.all([startProvider(), startProvider()]);
  oak.signsIn({ sub: 'ana', name: 'Ana Marín' });
  hazel.service.on('beforeAuthorizeRedirect', ({ url }) => refusal(url));
  const server = await startStandIn({
    env: { ...oak.settings('OAK'), ...hazel.settings('HAZEL') },
  });
  process.send(await server.listen());
  process.on('disconnect', () => process.exit());
}

void main();
