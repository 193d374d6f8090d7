import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {
  type Mapping,
  missingFields,
  openQuestions,
} from '../../models/import/mapping';
import {readDives} from '../../models/import/reader';
import {type Review, startReview} from '../../models/import/review';
import {hasBrokenLetters} from '../../models/import/row-cells';
import {runJob} from '../../models/job';
import {readDiveIdentities} from '../../services/import-service';
import {useAccount} from '../../store/hooks';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {FieldError} from '../generic/form/FieldFrame';
import {useToday} from '../generic/hooks/use-today';
import {PageTitle} from '../generic/PageTitle';
import {ColumnList} from './ColumnList';
import {DivePreview} from './DivePreview';
import {JobProgress} from './JobProgress';
import type {PickedFile} from './PickStep';
import {Questions} from './Questions';
import {StepScreen} from './StepScreen';
import {useJob} from './use-job';
import {failureText, fieldLabel} from './wording';

interface Props {
  file: PickedFile;
  onChange: (mapping: Mapping) => void;
  onRead: (review: Review) => void;
  onBack: () => void;
}

export function ColumnsStep({
  file,
  onChange,
  onRead,
  onBack,
}: Props): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const today = useToday();
  const job = useJob();
  const scroll = useRef<ScrollView>(null);
  const [error, setError] = useState<string | null>(null);
  const missing = missingFields(file.mapping).map(field =>
    fieldLabel(t, field),
  );

  function change(mapping: Mapping): void {
    job.cancel();
    setError(null);
    onChange(mapping);
  }

  async function read(): Promise<void> {
    if (openQuestions(file.mapping).length > 0) {
      setError(t('transfer.columns.answerFirst'));
      scroll.current?.scrollTo({y: 0});
      return;
    }
    try {
      const dives = await job.run(async checkpoint =>
        runJob(
          readDives(file, await readDiveIdentities(account), today),
          checkpoint,
        ),
      );
      if (dives) {
        onRead(startReview(dives));
      }
    } catch (failure) {
      setError(failureText(t, failure));
    }
  }

  return (
    <StepScreen
      onBack={onBack}
      scrollRef={scroll}
      footer={
        <>
          {error && <FieldError message={error} />}
          <JobProgress label={t('transfer.checking')} job={job}>
            <Button label={t('transfer.columns.next')} onPress={read} />
          </JobProgress>
        </>
      }>
      <PageTitle title={t('transfer.columns.title')} subtitle={file.name} />
      {file.table.isBackup && (
        <Banner tone="green" message={t('transfer.columns.backup')} />
      )}
      {missing.length > 0 && (
        <Banner
          tone="amber"
          message={t('transfer.columns.missing', {fields: missing.join(', ')})}
        />
      )}
      {file.table.headers.some(({title}) => hasBrokenLetters(title)) && (
        <Banner tone="amber" message={t('transfer.columns.brokenHeaders')} />
      )}
      <Questions file={file} onChange={change} />
      <DivePreview file={file} />
      <ColumnList file={file} onChange={change} />
    </StepScreen>
  );
}
