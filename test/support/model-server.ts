import express, {json, type Response} from 'express';
import {listenOnLoopback} from '../../dev/loopback';

export function completion(
  content: string | null,
  {finish = 'stop', ...extra}: Record<string, string> = {},
) {
  return (response: Response) =>
    response.json({
      choices: [
        {
          index: 0,
          finish_reason: finish,
          message: {role: 'assistant', content, ...extra},
        },
      ],
    });
}

/** A chat-completions server on loopback that records what reaches it. */
export async function startModelServer() {
  const state = {
    requests: [] as Array<{headers: Record<string, unknown>; body: any}>,
    respond: completion('Try **Bonaire** [[bonaire]].') as (
      response: Response,
    ) => unknown,
  };
  const {url, close} = await listenOnLoopback(
    express().post(
      '/v1/chat/completions',
      json(),
      ({headers, body}, response) => {
        state.requests.push({headers, body});
        state.respond(response);
      },
    ),
  );
  const settings = {
    MODEL_URL: `${url}/v1/`,
    MODEL_NAME: 'reef-7b',
    MODEL_KEY: 'a-key',
    MODEL_CONTEXT: 4096,
  };
  return Object.assign(state, {settings, close});
}
