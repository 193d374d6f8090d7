import {
  type Query,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import type {Topic} from '../../services/database/database';
import {useAccount} from '../../store/hooks';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {topics: readonly Topic[]};
  }
}

function createClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite is the cache: a result lives while a screen shows it, and only a commit outdates it.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Holds one account's query results, and reads them again after each commit. */
export function LiveQueries({children}: {children: ReactNode}): ReactElement {
  const {db} = useAccount();
  const [client] = useState(createClient);

  useEffect(
    () =>
      db.subscribe(async changed => {
        const predicate = ({meta}: Query): boolean =>
          meta?.topics.some(topic => changed.includes(topic)) ?? false;
        // A first read that is still running would otherwise be taken as fresh.
        await client.cancelQueries({predicate});
        await client.invalidateQueries({predicate});
      }),
    [client, db],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
