import {randomUUID} from 'node:crypto';
import type {PhotoOwner} from '../../models/photo';
import type {Edit} from '../../models/sync/edits';
import type {InputOf, RecordType} from '../../models/sync/record-types';

export interface Drawing {
  width: number;
  height: number;
  /** What goes inside the `svg` element. */
  shapes: string;
}

/** A record of the demo account. A photo's record brings its picture along. */
export type DemoEdit = Edit & {drawing?: Drawing};

export function demoRecord<Type extends RecordType>(
  type: Type,
  create: InputOf<Type>,
  id: string = randomUUID(),
): DemoEdit {
  return {type, id, create} as Edit;
}

export function demoPhoto(
  owner: PhotoOwner,
  drawing: Drawing,
  createdAt: string = new Date().toISOString(),
): DemoEdit {
  const {width, height} = drawing;
  return {
    ...demoRecord('photo', {...owner, width, height, createdAt}),
    drawing,
  };
}
