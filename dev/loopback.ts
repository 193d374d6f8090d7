import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface LoopbackServer {
  server: Server;
  port: number;
  url: string;
  close(): Promise<void>;
}

/** Port 0 takes any free one. */
export async function listenOnLoopback(
  app: RequestListener,
  wantedPort = 0,
): Promise<LoopbackServer> {
  // Without a timeout, no idle connection closes just as a slow test reuses it.
  const server = createServer({keepAliveTimeout: 0}, app);
  await once(server.listen(wantedPort, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  return {
    server,
    port,
    url: `http://127.0.0.1:${port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
