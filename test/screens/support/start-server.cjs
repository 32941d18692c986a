const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Jest's global setup. All screen tests share one server, and each creates its own accounts. */
module.exports = async function startServer() {
  const child = fork(require.resolve('./server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const [url] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (typeof url !== 'string') throw new Error(`server process exited with code ${url}`);
  process.env.TEST_SERVER_URL = url;
  globalThis.serverProcess = child;
};
