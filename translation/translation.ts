import type {en} from './resources/en';

/** Polish and Russian add these to English's `_one` and `_other`. */
type ExtraPluralKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'few' | 'many'}`
  : never;

type Translated<Group> = {
  [Key in keyof Group]: Group[Key] extends string
    ? string
    : Translated<Group[Key]>;
} & {[Key in ExtraPluralKey<keyof Group>]?: string};

/** A language has exactly the keys of English, or it fails the type check. */
export type Translation = Translated<typeof en>;
