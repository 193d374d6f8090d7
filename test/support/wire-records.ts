import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {DELETED_AT} from '../../models/sync/fields';
import {stampEdit} from '../../models/sync/merge';
import type {Fields, SyncRecord} from '../../models/sync/protocol';

export const CREATED = Date.UTC(2025, 2, 14);

export function wireRecord(type: string, data: Fields): SyncRecord {
  return {type, id: randomUUID(), data, at: {'*': CREATED}};
}

export function wireDive(data: Fields = {}): SyncRecord {
  return wireRecord('dive', {
    date: '2025-03-14',
    site: 'Blue Corner',
    maxDepthM: 24,
    bottomTimeMin: 48,
    ...data,
  });
}

export function wireDives(count: number): SyncRecord[] {
  return Array.from({length: count}, () => wireDive());
}

export function wirePhoto(owner: SyncRecord): SyncRecord {
  return wireRecord('photo', {
    ownerType: owner.type,
    ownerId: owner.id,
    width: 40,
    height: 30,
    createdAt: new Date(CREATED).toISOString(),
  });
}

/** The record after an edit made `afterMs` from its creation. */
export function edited(record: SyncRecord, changes: Fields, afterMs: number) {
  return stampEdit(record, {[DELETED_AT]: null, ...changes}, CREATED + afterMs);
}

export function deleted(record: SyncRecord, afterMs: number) {
  const deletedAt = new Date(CREATED + afterMs).toISOString();
  return edited(record, {[DELETED_AT]: deletedAt}, afterMs);
}

export function plainImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}

export const plainJpeg = () => plainImage().jpeg().toBuffer();
