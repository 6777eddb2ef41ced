/** Starts the server, Metro and the browser preview, and stops all when one ends. */
const net = require('node:net');
const { concurrently } = require('concurrently');
const { API_PORT, METRO_PORT, PREVIEW_PORT } = require('./ports');

// An iPhone that is not a simulator needs 0.0.0.0 here, as for the server.
const METRO_HOST = process.env.API_HOST ?? '127.0.0.1';

function isPortFree(port) {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function startProcesses() {
  const ports = { API_PORT, METRO_PORT, PREVIEW_PORT };
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      console.error(`Port ${port} is in use. Free it, or set ${name}.`);
      return 1;
    }
  }

  console.log(`Preview: http://127.0.0.1:${PREVIEW_PORT}`);
  console.log(`Metro:   http://127.0.0.1:${METRO_PORT}`);
  const { result } = concurrently(
    [
      { name: 'server', command: 'poetry -C server run python -m dev' },
      {
        name: 'metro',
        command: `react-native start --host ${METRO_HOST} --port ${METRO_PORT} --no-interactive`,
      },
      { name: 'preview', command: 'npm run --silent preview' },
    ],
    {
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  return result.then(
    () => 0,
    () => 1,
  );
}

startProcesses().then(exitCode => {
  process.exitCode = exitCode;
});
