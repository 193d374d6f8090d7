import {type ReactElement, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {DiveData} from '../../models/dives/dive';
import {diveFormSchema} from '../../models/dives/dive-form';
import type {ReadDive} from '../../models/import/candidate';
import type {ReviewRow} from '../../models/import/review';
import {changedFields} from '../../models/sync/edits';
import {AllDiveFields} from '../generic/dive/DiveFields';
import {DiscardDialog} from '../generic/form/DiscardDialog';
import {SaveBar} from '../generic/form/SaveBar';
import {useSaving} from '../generic/form/use-saving';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {Column} from '../generic/Layout';
import {Sheet} from '../generic/Sheet';
import {RowProblems} from './RowProblems';

interface Props {
  row: ReviewRow;
  onSave: (dive: ReadDive) => Promise<void>;
  onClose: () => void;
}

/** The dive form in a sheet, so that the list under it keeps its place. */
export function RowEditor({row, onSave, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm<DiveData>(diveFormSchema, row.dive);
  const {errors} = useFormState({control: form.control});
  const [phase, runSave] = useSaving(onClose);
  const [isLeaving, setLeaving] = useState(false);

  function leave(): void {
    if (
      Object.keys(changedFields<ReadDive>(row.dive, form.getValues())).length >
      0
    ) {
      setLeaving(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('transfer.review.editRow', {line: row.line})}
      onClose={leave}
      footer={
        <SaveBar
          label={t('transfer.review.acceptEdit')}
          phase={phase}
          hasErrors={Object.keys(errors).length > 0}
          onPress={form.handleSubmit(dive => runSave(() => onSave(dive)))}
        />
      }>
      <Column gap="lg">
        <RowProblems problems={row.problems} />
        <AllDiveFields form={form} />
      </Column>
      {isLeaving && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setLeaving(false)} />
      )}
    </Sheet>
  );
}
