import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../generic/Button';
import {Column, Row} from '../generic/Layout';
import {ProgressBar} from '../generic/Progress';
import {Text} from '../generic/Text';
import type {JobRunner} from './use-job';

interface Props {
  label: string;
  job: JobRunner;
  /** Shown while nothing runs. */
  children: ReactNode;
}

export function JobProgress({label, job, children}: Props): ReactNode {
  const {t} = useTranslation();
  if (job.progress === null) {
    return children;
  }
  return (
    <Row gap="lg">
      <Column fill gap="sm">
        <Text variant="label">{label}</Text>
        <ProgressBar label={label} fraction={job.progress} />
      </Column>
      <Button
        kind="secondary"
        label={t('actions.cancel')}
        disabled={job.progress === 1}
        onPress={job.cancel}
      />
    </Row>
  );
}
