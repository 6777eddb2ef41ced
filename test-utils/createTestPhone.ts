import { createFakePush } from '../dev/standIns/fakePush';
import { createRuntime } from '../store/runtime';
import { createMemoryStorage } from './createMemoryStorage';
import { createSyncState, MILK, RICE } from './factories';

export const createErrorResponse = (status, code) =>
  Response.json({ code, message: code, fields: [] }, { status });

/** Accepts every write. `intercept` may return a response, or throw, in its place. */
function createTestServer() {
  let revision = 0;
  const server = {
    syncState: createSyncState(),
    writes: [],
    intercept: (_request): unknown => undefined,
    async fetch(request) {
      const interceptedResponse = await server.intercept(request);
      if (interceptedResponse) {
        return interceptedResponse;
      }
      const [, resource, , , id] = new URL(request.url).pathname.split('/');
      if (id) {
        const item = request.method === 'PUT' ? await request.json() : null;
        server.writes.push({ id, item });
        revision += 1;
        return Response.json({ id, revision, item });
      }
      if (resource === 'profile') {
        Object.assign(server.syncState.profile, await request.json());
        return Response.json(server.syncState.profile);
      }
      const bodies = {
        sync: server.syncState,
        catalog: { version: '1', foods: [MILK, RICE] },
        auth: {},
      };
      return Response.json(
        bodies[resource] ?? { records: [], cursor: 0, hasMore: false },
      );
    },
  };
  return server;
}

/** A phone with in-memory services. Each `launch` is a restart of the app. */
export function createTestPhone() {
  const server = createTestServer();
  const storedValues = new Map<string, string>();
  let credentials = null;
  const services = {
    storage: createMemoryStorage(storedValues),
    push: createFakePush('granted'),
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    credentials: {
      load: async () => credentials,
      save: async value => {
        credentials = value;
      },
      clear: async () => {
        credentials = null;
      },
    },
    network: { apiUrl: 'http://localhost', fetch: server.fetch },
    system: {
      deleteTemporaryFile: jest.fn(async () => {}),
      deleteAllTemporaryFiles: jest.fn(async () => {}),
    },
    pickers: { DatePicker: jest.fn(() => null) },
  };

  async function launch() {
    const runtime = createRuntime(services);
    await runtime.restoration;
    return runtime;
  }

  async function signIn(uid = 'mika') {
    server.syncState = createSyncState(uid);
    const runtime = await launch();
    await runtime.signIn({ uid, token: `${uid}-token` });
    await runtime.sync.synchronize();
    return runtime;
  }

  return { server, services, storedValues, launch, signIn };
}
