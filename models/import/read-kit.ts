import type {Suit, Tank} from '../dives/dive';
import {MAX_NOTES_LENGTH} from '../fields';
import type {ReadDive} from './candidate';
import type {ImportField} from './fields';
import type {ColumnsByField, RowCells} from './row-cells';
import {readChoice, type Reading} from './values/free-text';
import {readGas} from './values/gases';
import {readSuit} from './values/suits';
import {readTank} from './values/tanks';
import {comfortWord, leadFeelWord, waterWord} from './words/value-words';

type Kit = Suit &
  Tank &
  Pick<ReadDive, 'gas' | 'waterType' | 'comfort' | 'leadFeel'>;

/** Adds to `remarks` the cells that said more than the value holds. */
type FreeTextReader<Value> = (cells: RowCells, remarks: string[]) => Value;

/** A logbook repeats a few suits and tanks, so each wording is worked out once. */
function freeText<Value>(
  field: ImportField,
  read: (text: string, detail: string) => Reading<Value>,
  detailField?: ImportField,
): FreeTextReader<Value> {
  const readings = new Map<string, Reading<Value>>();
  return (cells, remarks) => {
    const texts = cells.texts(field);
    const wording = texts.map(({text}) => text).join(' ; ');
    const detail = detailField ? cells.cell(detailField) : '';
    const key = `${wording}\n${detail}`;
    const reading =
      readings.get(key) ?? read(wording.slice(0, MAX_NOTES_LENGTH), detail);
    readings.set(key, reading);
    if (!reading.isWhole) {
      remarks.push(
        ...texts.map(({text, header}) =>
          header.title ? `${header.title}: ${text}` : text,
        ),
      );
    }
    return reading.value;
  };
}

/** Reads the fields that divers describe in their own words. */
export function kitReader(columns: ColumnsByField): FreeTextReader<Kit> {
  const tankSystem =
    columns.get('tank')?.find(column => column.system)?.system?.value ??
    'metric';
  const suit = freeText('suit', readSuit);
  const tank = freeText('tank', text => readTank(text, tankSystem));
  const gas = freeText('gas', readGas, 'helium');
  const water = freeText('waterType', text => readChoice(text, waterWord));
  const comfort = freeText('comfort', text => readChoice(text, comfortWord));
  const leadFeel = freeText('leadFeel', text => readChoice(text, leadFeelWord));

  return (cells, remarks) => {
    const {suitType, suitThicknessMm} = suit(cells, remarks);
    const {tankMaterial, tankLitres} = tank(cells, remarks);
    const hasOnlyThickness = cells
      .column('suit')
      ?.header.terms.has('thickness');
    return {
      // In a backup, a thickness alone does not make a full suit.
      suitType: cells.isLiteral && hasOnlyThickness ? null : suitType,
      suitThicknessMm,
      tankMaterial,
      tankLitres,
      gas: cells.isLiteral
        ? cells.limited('gas', cells.texts('gas')[0]?.text ?? '')
        : gas(cells, remarks),
      waterType: water(cells, remarks),
      comfort: comfort(cells, remarks),
      leadFeel: leadFeel(cells, remarks),
    };
  };
}
