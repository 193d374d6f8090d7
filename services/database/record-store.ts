import {
  mapInChunks,
  NOOP_CHECKPOINT,
  type Checkpoint,
  scaleProgress,
} from '../../models/job';
import {PROFILE_ID, type Profile} from '../../models/profile';
import {applyEdit, type Edit} from '../../models/sync/edits';
import {fromFields} from '../../models/sync/fields';
import type {SyncRecord} from '../../models/sync/protocol';
import type {EntityOf, RecordType} from '../../models/sync/record-types';
import type {Database} from './database';
import {type LocalValues, setLocalValues} from './local-values';
import {loadRecords, prepareRecords} from './record-rows';
import {insertRows, queryWhereIn} from './sql';

/** Reads leave out deleted records and the children of deleted records. */
export interface RecordStore {
  find<Type extends RecordType>(
    type: Type,
    id: string,
  ): Promise<EntityOf<Type> | null>;
  /** In id order. Dives and photos are too many to read whole. */
  all<Type extends Exclude<RecordType, 'dive' | 'photo'>>(
    type: Type,
  ): Promise<Array<EntityOf<Type>>>;
  childrenOf<Type extends RecordType>(
    type: Type,
    parentIds: readonly string[],
  ): Promise<Array<EntityOf<Type>>>;
  profile(): Promise<Profile>;
  /** Saves every edit, and the local values with them, or nothing. `checkpoint` is awaited only before the commit. */
  save(
    edits: readonly Edit[],
    localValues?: LocalValues,
    checkpoint?: Checkpoint,
  ): Promise<void>;
}

interface Row {
  id: string;
  type: string;
  data: string;
}

function entitiesOf<Type extends RecordType>(
  type: Type,
  rows: Row[],
): Array<EntityOf<Type>> {
  return rows
    .filter(row => row.type === type)
    .map(({id, data}) =>
      Object.assign(fromFields(type, JSON.parse(data)), {id}),
    );
}

const SELECT_LIVE = 'SELECT id, type, data FROM live_records';

export function createRecordStore(
  db: Database,
  now: () => number,
): RecordStore {
  const store: RecordStore = {
    async find(type, id) {
      return (
        entitiesOf(
          type,
          await db.query(`${SELECT_LIVE} WHERE id = ?`, [id]),
        )[0] ?? null
      );
    },

    async all(type) {
      return entitiesOf(
        type,
        await db.query(`${SELECT_LIVE} WHERE type = ? ORDER BY id`, [type]),
      );
    },

    async childrenOf(type, parentIds) {
      return entitiesOf(
        type,
        await queryWhereIn(db, `${SELECT_LIVE} WHERE parent_id`, parentIds),
      );
    },

    async profile() {
      return (
        (await store.find('profile', PROFILE_ID)) ?? fromFields('profile', {})
      );
    },

    save: (edits, localValues = {}, checkpoint = NOOP_CHECKPOINT) =>
      db.write(async () => {
        const stored = await loadRecords(
          db,
          edits.map(edit => edit.id),
        );
        const edited = new Map<string, SyncRecord>();
        const time = now();
        await mapInChunks(edits, scaleProgress(checkpoint, 0, 0.4), edit => {
          const record = applyEdit(
            edited.get(edit.id) ?? stored.get(edit.id),
            edit,
            time,
          );
          if (record) {
            edited.set(record.id, record);
          }
        });
        const records = await prepareRecords(
          db,
          [...edited.values()],
          scaleProgress(checkpoint, 0.4, 1),
        );
        await checkpoint(1);
        const local = setLocalValues(localValues);
        // Replacing the row gives it a new revision and clears any refusal.
        const outbox = insertRows(
          'INSERT OR REPLACE INTO outbox (id)',
          [...edited.keys()].map(id => [id]),
        );
        return {
          statements: [...records.statements, ...outbox, ...local.statements],
          topics:
            edited.size > 0
              ? [...records.topics, 'edit', 'outbox', ...local.topics]
              : local.topics,
        };
      }),
  };
  return store;
}
