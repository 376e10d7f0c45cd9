const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  globalThis.standIn = fork(require.resolve('./standInProcess.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TEST_DATABASE_URL: '' },
  });
  [process.env.EXPO_PUBLIC_API_URL] = await once(globalThis.standIn, 'message');
};
