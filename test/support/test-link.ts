import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type OutgoingHttpHeaders,
  request as httpRequest,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

interface Reply {
  status: number;
  headers?: OutgoingHttpHeaders;
  body: Buffer | string;
  /** The connection breaks halfway through the body. */
  isCutOff?: boolean;
}

export interface Call {
  method: string;
  path: string;
  /** The request's JSON, if it has any. */
  json: any;
  /** Delivers the request to the server, once for each call. */
  forward(): Promise<Reply>;
  /** Delivers half of the request, and hangs up. */
  forwardHalf(): Promise<void>;
}

/** Decides what a request meets. Null breaks the connection without an answer. */
export type Route = (call: Call) => Promise<Reply | null> | Reply | null;

export const deliver: Route = call => call.forward();

const html = (status: number): Reply => ({
  status,
  headers: {'content-type': 'text/html'},
  body: '<h1>Welcome to the Reef Hotel</h1>',
});

/** What a bad connection does. Whether the server got the request differs; the phone never hears. */
export const FAULTS = {
  lostRequest: () => null,
  cutRequest: call => call.forwardHalf().then(() => null),
  lostAnswer: call => call.forward().then(() => null),
  cutAnswer: async call => ({...(await call.forward()), isCutOff: true}),
  emptyAnswer: async call => {
    await call.forward();
    return {status: 200, body: ''};
  },
  hotelPage: () => html(200),
  hotelLogin: () => html(401),
  badGateway: () => html(502),
} satisfies Record<string, Route>;

async function callOf(
  incoming: IncomingMessage,
  serverUrl: string,
): Promise<Call> {
  const {method, url: path} = incoming;
  const body = await buffer(incoming);
  const headers = {...incoming.headers, 'accept-encoding': 'identity'};
  const open = () => httpRequest(serverUrl + path, {method, headers});
  const isJson = body.length > 0 && headers['content-type']?.includes('json');
  return {
    method,
    path,
    json: isJson ? JSON.parse(body.toString()) : undefined,
    async forward() {
      const [answer] = await once(open().end(body), 'response');
      return {
        status: answer.statusCode,
        headers: {'content-type': answer.headers['content-type'] ?? ''},
        body: await buffer(answer),
      };
    },
    forwardHalf: () =>
      new Promise(resolve => {
        const outgoing = open()
          .on('error', () => {})
          .on('close', resolve);
        outgoing.write(body.subarray(0, body.length / 2), () =>
          outgoing.destroy(),
        );
      }),
  };
}

function send(response: ServerResponse, reply: Reply | null) {
  if (!reply) {
    response.destroy();
    return;
  }
  const body = Buffer.from(reply.body);
  response.writeHead(reply.status, {
    ...reply.headers,
    'content-length': body.length,
  });
  if (reply.isCutOff) {
    response.write(body.subarray(0, body.length / 2), () => response.destroy());
  } else {
    response.end(body);
  }
}

/** The network between one phone and the server: a loopback relay that a test can make misbehave. */
export async function openTestLink(serverUrl: string) {
  const relay = createServer(
    {keepAliveTimeout: 0},
    async (incoming, response) => {
      try {
        const call = await callOf(incoming, serverUrl);
        link.calls.push(call);
        send(response, await link.route(call));
      } catch (error) {
        link.errors.push(error);
        response.destroy();
      }
    },
  );
  // Unreferenced, so that a test need not close it.
  relay.on('connection', socket => socket.unref()).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  relay.unref();

  const link = {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    route: deliver,
    calls: [] as Call[],
    /** What routes threw. */
    errors: [] as unknown[],
    /** Gives the next matching request to `route`, and delivers all others. */
    once(matches: (call: Call) => boolean, route: Route) {
      link.route = call => {
        if (!matches(call)) {
          return deliver(call);
        }
        link.route = deliver;
        return route(call);
      };
    },
    close: () => relay.close().closeAllConnections(),
  };
  return link;
}

export const isPush = (call: Call) => call.json?.changes?.length > 0;
export const isUpload = (call: Call) => call.path === '/photos';
