import {readdir} from 'node:fs/promises';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../support/test-server';

/** One server for a file's tests, with its clock and limits put back after each. */
export function serverForFile(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  let limits;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    limits = {...server.limits};
  });
  afterEach(() => {
    jest.restoreAllMocks();
    server.clock.set(null);
    Object.assign(server.limits, limits);
  });
  afterAll(() => server.close());
  return server;
}

/** Every file and folder of the photo directory whose path holds `id`. */
export async function filesNamed(server: TestServer, id: string) {
  const paths = await readdir(server.context.photoDirectory, {recursive: true});
  return paths.filter(path => path.includes(id));
}
