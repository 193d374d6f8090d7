import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IMPORT_FIELDS, type ImportField} from '../../models/import/fields';
import {withField} from '../../models/import/mapping';
import {Button} from '../generic/Button';
import {ChoiceSheet} from '../generic/ChoiceSheet';
import {useFormat} from '../generic/hooks/use-format';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {ColumnRow} from './ColumnRow';
import type {MappingProps} from './UnitChoice';
import {columnTitle, fieldLabel, sampleValues} from './wording';

/** The file's filled columns, in its own order. */
export function ColumnList({file, onChange}: MappingProps): ReactElement {
  const {t} = useTranslation();
  const {units} = useFormat();
  const [choosing, setChoosing] = useState<number | null>(null);
  const {table, mapping} = file;
  const filled = useMemo(
    () =>
      table.headers
        .map((_, index) => ({index, samples: sampleValues(table, index)}))
        .filter(({samples}) => samples),
    [table],
  );
  const unused = filled
    .map(({index}) => index)
    .filter(index => !mapping.columns[index]?.field);

  function assign(columns: number[], field: ImportField | null): void {
    onChange(withField(table, mapping, {columns, field}, units));
  }

  return (
    <>
      <Section
        title={t('transfer.columns.list')}
        trailing={
          <Text variant="secondary" color="quiet">
            {t('transfer.columns.used', {
              used: filled.length - unused.length,
              total: filled.length,
            })}
          </Text>
        }>
        {filled.map(column => (
          <ColumnRow
            key={column.index}
            {...column}
            file={file}
            onChange={onChange}
            onPress={() => setChoosing(column.index)}
          />
        ))}
      </Section>
      {unused.length > 0 && (
        <Button
          kind="secondary"
          icon={NotebookPen}
          label={t('transfer.columns.keepInNotes')}
          onPress={() => assign(unused, 'notes')}
        />
      )}
      {choosing !== null && (
        <ChoiceSheet<ImportField | null>
          title={columnTitle(t, table, choosing)}
          options={[
            {value: null, label: t('transfer.columns.notImported')},
            ...IMPORT_FIELDS.map(value => ({
              value,
              label: fieldLabel(t, value),
            })),
          ]}
          value={mapping.columns[choosing]?.field ?? null}
          onChange={field => assign([choosing], field)}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
