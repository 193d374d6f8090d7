import type {DiveData} from '../dives/dive';
import type {ImportField} from '../import/fields';
import {type CsvColumn, joinList} from './csv';

export type NumberedDive = DiveData & {number: number};

type DiveColumn = CsvColumn<NumberedDive> & {field: ImportField};

function column(
  title: string,
  key: Exclude<keyof NumberedDive, 'tags'>,
  field: ImportField,
): DiveColumn {
  return {title, field, cell: dive => dive[key]};
}

/** The importer knows a backup by these titles, so released ones must stay readable. */
export const DIVE_COLUMNS: readonly DiveColumn[] = [
  column('Dive number', 'number', 'number'),
  column('Date', 'date', 'date'),
  column('Entry time', 'entryTime', 'entryTime'),
  column('Site', 'site', 'site'),
  column('Location', 'location', 'location'),
  column('Max depth (m)', 'maxDepthM', 'maxDepth'),
  column('Bottom time (min)', 'bottomTimeMin', 'duration'),
  column('Water temperature (C)', 'waterTempC', 'waterTemp'),
  column('Water type', 'waterType', 'waterType'),
  column('Suit type', 'suitType', 'suit'),
  column('Suit thickness (mm)', 'suitThicknessMm', 'suit'),
  column('Comfort', 'comfort', 'comfort'),
  column('Lead (kg)', 'leadKg', 'lead'),
  column('Lead feel', 'leadFeel', 'leadFeel'),
  column('Tank material', 'tankMaterial', 'tank'),
  column('Tank size (L)', 'tankLitres', 'tank'),
  column('Gas', 'gas', 'gas'),
  column('Start pressure (bar)', 'startPressureBar', 'startPressure'),
  column('End pressure (bar)', 'endPressureBar', 'endPressure'),
  column('Buddy', 'buddy', 'buddy'),
  {title: 'Tags', field: 'tags', cell: dive => joinList(dive.tags)},
  column('Notes', 'notes', 'notes'),
];
