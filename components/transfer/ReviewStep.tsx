import CheckCheck from 'lucide-react-native/icons/check-check';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReadDive} from '../../models/import/candidate';
import {
  editedRow,
  isWaitingAndReady,
  type Review,
  type ReviewRow,
  tallyOf,
  withReadyAccepted,
  withRow,
} from '../../models/import/review';
import {readDiveIdentities, saveAccepted} from '../../services/import-service';
import {useAccount} from '../../store/hooks';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {DiscardDialog} from '../generic/form/DiscardDialog';
import {LeaveGuard} from '../generic/form/LeaveGuard';
import {SaveBar} from '../generic/form/SaveBar';
import {useSaving} from '../generic/form/use-saving';
import {Text} from '../generic/Text';
import {JobProgress} from './JobProgress';
import {ReviewList} from './ReviewList';
import {RowEditor} from './RowEditor';
import {StepScreen} from './StepScreen';
import {useJob} from './use-job';

interface Props {
  initial: Review;
  onSaved: (review: Review) => void;
  onBack: () => void;
}

export function ReviewStep({initial, onSaved, onBack}: Props): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const job = useJob();
  const [review, setReview] = useState(initial);
  const [editing, setEditing] = useState<ReviewRow | null>(null);
  const [isGoingBack, setGoingBack] = useState(false);
  const [phase, runSave] = useSaving(() => onSaved(review));
  const isLocked = phase === 'saving' || phase === 'saved';

  const {accepted, duplicates} = tallyOf(review);
  const waiting = review.rows.filter(isWaitingAndReady).length;
  const undecided = review.rows.filter(row => !row.decision).length;
  const hasWork = review !== initial;

  const change = useCallback(
    (row: ReviewRow) =>
      setReview(current => (isLocked ? current : withRow(current, row))),
    [isLocked],
  );

  async function finishEdit(row: ReviewRow, dive: ReadDive): Promise<void> {
    change(editedRow(row, dive, await readDiveIdentities(account)));
  }

  function saveReview(): Promise<unknown> {
    return job.run(checkpoint =>
      runSave(() => saveAccepted(account, review, checkpoint)),
    );
  }

  const footer = (
    <>
      {waiting > 0 && (
        <Button
          kind={accepted > 0 ? 'secondary' : 'primary'}
          icon={CheckCheck}
          label={t('transfer.review.acceptReady', {total: waiting})}
          disabled={isLocked}
          onPress={() => setReview(withReadyAccepted)}
        />
      )}
      {accepted > 0 && undecided > 0 && (
        <Text variant="secondary" color="quiet" align="center">
          {t('transfer.review.undecided', {count: undecided})}
        </Text>
      )}
      {accepted > 0 && (
        <JobProgress label={t('transfer.adding')} job={job}>
          <SaveBar
            label={t('transfer.review.add', {count: accepted})}
            phase={phase}
            hasErrors={false}
            onPress={saveReview}
          />
        </JobProgress>
      )}
      {accepted + waiting === 0 && (
        <Banner
          tone="info"
          message={t(
            duplicates === review.rows.length
              ? 'transfer.review.allKnown'
              : 'transfer.review.nothingAccepted',
          )}
        />
      )}
    </>
  );

  return (
    <StepScreen
      scrolls={false}
      footer={footer}
      isLocked={isLocked}
      onBack={hasWork ? () => setGoingBack(true) : onBack}>
      <ReviewList
        rows={review.rows}
        asRead={initial.rows}
        onChange={change}
        onEdit={setEditing}
      />
      {editing && (
        <RowEditor
          row={editing}
          onSave={dive => finishEdit(editing, dive)}
          onClose={() => setEditing(null)}
        />
      )}
      {isGoingBack && (
        <DiscardDialog
          onDiscard={onBack}
          onCancel={() => setGoingBack(false)}
        />
      )}
      <LeaveGuard hasUnsavedWork={hasWork && phase !== 'saved'} />
    </StepScreen>
  );
}
