/**
 * Takes the CommonJS builds of Redux and uuid, which Jest need not transform.
 * @jest-environment node
 */
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useDivePages} from '../../components/generic/dive/use-dive-pages';
import {LiveQueries} from '../../components/generic/LiveQueries';
import {PAGE_SIZE} from '../../services/logbook/logbook-service';
import {AccountContext} from '../../store/hooks';
import {newDive, openTestData} from '../support/local-data';

test('the next page arrives when a commit interrupts the request for it', async () => {
  const data = await openTestData();
  await data.records.save(Array.from({length: 99}, () => newDive()));
  const {result} = renderHook(() => useDivePages({}), {
    wrapper: ({children}) => (
      <AccountContext value={data}>
        <LiveQueries>{children}</LiveQueries>
      </AccountContext>
    ),
  });
  const untilPages = count =>
    waitFor(
      () => expect(result.current.dives?.length).toBe(count * PAGE_SIZE),
      {timeout: 10_000},
    );
  await untilPages(1);

  jest.spyOn(data.db, 'query').mockReturnValueOnce(new Promise(() => {}));
  await act(async () => {
    result.current.loadMore();
    await data.records.save([newDive({date: '2027-01-01'})]);
  });

  await untilPages(2);
  expect(result.current.dives.map(dive => dive.number)).toEqual(
    Array.from({length: 2 * PAGE_SIZE}, (_, index) => 100 - index),
  );
});
