import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import {createQueue} from '../models/queue';
import type {
  DatabaseFiles,
  SqlDriver,
  SqlValue,
  Statement,
} from '../services/ports';

type OnFailure = (failure?: string | {message: string}) => void;

// The published types lack `sqlBatch` and `raw`, and mistake this callback's arguments.
declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    sqlBatch(
      statements: readonly Statement[],
      onDone: () => void,
      onFailure: OnFailure,
    ): void;
    executeSql(
      sql: string,
      params: readonly SqlValue[],
      onDone: (result: ResultSet) => void,
      onFailure: OnFailure,
    ): void;
  }
  interface ResultSetRowList {
    raw<Row>(): Row[];
  }
}

/** The library's own promise mode reports an open as done before it has begun. */
function settled<Result = void>(
  call: (onDone: (result: Result) => void, onFailure: OnFailure) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, failure =>
      reject(
        new Error(typeof failure === 'object' ? failure.message : failure),
      ),
    ),
  );
}

interface Connection {
  driver: SqlDriver;
  erase(): Promise<void>;
}

async function connect(name: string): Promise<Connection> {
  // On iOS the default location is left out of backups.
  const file = {name, location: 'default'} as const;
  let db: SQLiteDatabase | null = await settled<SQLiteDatabase>((...ends) =>
    SQLite.openDatabase(file, ...ends),
  );

  // The library would hold a late call, and run it in the next database of this name.
  function opened(): SQLiteDatabase {
    if (db === null) {
      throw new Error('The database was removed.');
    }
    return db;
  }

  return {
    driver: {
      async query(sql, params = []) {
        const {rows} = await settled<ResultSet>((...ends) =>
          opened().executeSql(sql, params, ...ends),
        );
        return rows.raw();
      },
      batch: statements =>
        settled((...ends) => opened().sqlBatch(statements, ...ends)),
    },

    async erase() {
      const closing = opened();
      db = null;
      // Closing fails while a call runs, so wait behind the last one.
      await settled((...ends) => closing.sqlBatch([], ...ends));
      // Without a close, iOS leaves the write-ahead log, and the rows in it, on disk.
      await settled((...ends) => closing.close(...ends));
      await settled((...ends) => SQLite.deleteDatabase(file, ...ends));
    },
  };
}

export function createDatabases(): DatabaseFiles {
  const connections = new Map<string, Connection>();
  const inTurn = createQueue();

  async function connectionTo(name: string): Promise<Connection> {
    const connection = connections.get(name) ?? (await connect(name));
    connections.set(name, connection);
    return connection;
  }

  return {
    open: name => inTurn(async () => (await connectionTo(name)).driver),

    // Deleting a missing file fails like any other delete, so it is opened first.
    remove: name =>
      inTurn(async () => {
        const connection = await connectionTo(name);
        connections.delete(name);
        await connection.erase();
      }),
  };
}
