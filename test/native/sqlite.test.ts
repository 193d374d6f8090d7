import {openNodeSqlite} from '../../dev/node-sqlite';
import {DRIVER_CASES} from '../support/driver-suite';

describe('the Node driver', () => {
  test.each(DRIVER_CASES)('$name', async ({run, expected}) => {
    expect(await run(openNodeSqlite())).toEqual(expected);
  });
});
