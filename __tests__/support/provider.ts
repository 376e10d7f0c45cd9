import { OAuth2Server } from 'oauth2-mock-server';

/** An OpenID Connect provider on loopback that signs in whoever `signsIn` last described. */
export async function startProvider() {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  const listen = async (port) => {
    await provider.start(port, '127.0.0.1');
    return (provider.issuer.url = `http://127.0.0.1:${provider.address().port}`);
  };
  const url = await listen(0);
  let claims = {};
  provider.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, claims));
  provider.service.on('beforeUserinfo', ({ body }) => Object.assign(body, { sub: claims.sub }));

  return {
    service: provider.service,
    url,
    /** The server's settings for this provider, under `id`. */
    settings: (id) => ({
      [`OIDC_${id}_ISSUER`]: url,
      [`OIDC_${id}_CLIENT_ID`]: 'notebook',
      [`OIDC_${id}_CLIENT_SECRET`]: 'onlyontheserver',
    }),
    signsIn: (person) => void (claims = person),
    /** Changes the next answer that the authorisation page sends back. */
    answersOnce: (change) =>
      provider.service.once('beforeAuthorizeRedirect', (answer) => change(answer.url)),
    async whileDown(work) {
      await provider.stop();
      await work().finally(() => listen(Number(new URL(url).port)));
    },
    stop: () => provider.stop(),
  };
}

export function refusal(url) {
  url.searchParams.delete('code');
  url.searchParams.set('error', 'access_denied');
}
