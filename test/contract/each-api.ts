import {startFakeApi} from '../fake-api/fake-api';
import type {ApiClient} from '../support/api-client';
import {startTestServer} from '../support/test-server';

/** Declares the same tests for the fake and for the real server. `api` is ready once a test runs. */
export function describeEachApi(declare: (api: ApiClient) => void): void {
  describe.each([
    ['the in-memory fake', startFakeApi],
    ['the real server', startTestServer],
  ])('%s', (_name, start) => {
    const api = {} as ApiClient & {close(): Promise<void>};
    beforeAll(async () => {
      Object.assign(api, await start());
    });
    afterAll(() => api.close());
    declare(api);
  });
}
