import {randomUUID} from 'node:crypto';
import {openNodeSqlite} from '../../dev/node-sqlite';
import {openLocalData} from '../../services/database/local-data';

export function openTestData(now = Date.now) {
  return openLocalData(openNodeSqlite(), now);
}

/** An edit that creates a record under a new id. */
export function creation(type, create) {
  return {type, id: randomUUID(), create};
}

export function newDive(fields = {}) {
  return creation('dive', {
    date: '2026-12-11',
    site: 'House Reef',
    maxDepthM: 18,
    bottomTimeMin: 45,
    ...fields,
  });
}
