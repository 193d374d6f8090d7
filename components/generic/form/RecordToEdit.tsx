import {type ReactElement, useState} from 'react';
import type {EntityOf, RecordType} from '../../../models/sync/record-types';
import {Absent} from '../Absent';
import {useRecord} from '../hooks/use-live-query';

interface Props<Type extends RecordType> {
  type: Type;
  /** Left out for a new record, whose form gets null. */
  id: string | undefined;
  children: (record: EntityOf<Type> | null) => ReactElement;
}

/** Hands a form its record as first read, so that a deletion on another device cannot take the typing away. */
export function RecordToEdit<Type extends RecordType>({
  type,
  id,
  children,
}: Props<Type>): ReactElement {
  const current = useRecord(type, id);
  const [opened, setOpened] = useState(current);
  if (opened === undefined && current !== undefined) {
    setOpened(current);
  }
  if (id === undefined) {
    return children(null);
  }
  return opened ? children(opened) : <Absent record={opened} />;
}
