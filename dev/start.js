/** Starts the server, Metro and the browser preview, and stops all when one ends. */
const net = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');
const { concurrently } = require('concurrently');
const { API_PORT, METRO_PORT, PREVIEW_PORT } = require('./ports');

// An iPhone that is not a simulator needs 0.0.0.0 here, as for the server.
const METRO_HOST = process.env.API_HOST ?? '127.0.0.1';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 500;

const COMMANDS = [
  'poetry -C server run python -m dev',
  `react-native start --host ${METRO_HOST} --port ${METRO_PORT} --no-interactive`,
  'npm run --silent preview',
];

function isPortFree(port) {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function waitForUrl(url) {
  const isResponding = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await isResponding())) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function printAddressesWhenReady() {
  await Promise.all([
    waitForUrl(PREVIEW_URL),
    waitForUrl(`${PREVIEW_URL}/api/health`),
  ]);
  console.log(
    `\nRipely is running at ${PREVIEW_URL} (Metro: port ${METRO_PORT}). Ctrl-C stops it.`,
  );
}

/** Resolves to the exit code. */
async function runProcesses() {
  for (const [name, port] of Object.entries({
    API_PORT,
    METRO_PORT,
    PREVIEW_PORT,
  })) {
    if (!(await isPortFree(port))) {
      console.error(`Port ${port} is in use. Free it, or set ${name}.`);
      return 1;
    }
  }

  const { result } = concurrently(COMMANDS, {
    killOthersOn: ['failure', 'success'],
    raw: true,
  });
  void printAddressesWhenReady();
  return result.then(
    () => 0,
    () => 1,
  );
}

runProcesses().then(process.exit);
