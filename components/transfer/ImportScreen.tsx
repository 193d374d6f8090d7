import {type ReactElement, useState} from 'react';
import type {Review} from '../../models/import/review';
import {ColumnsStep} from './ColumnsStep';
import {type PickedFile, PickStep} from './PickStep';
import {ReviewStep} from './ReviewStep';
import {SummaryStep} from './SummaryStep';

/** One route for all steps, since a file's rows do not belong in route params. */
export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<PickedFile | null>(null);
  const [review, setReview] = useState<Review | null>(null);
  const [saved, setSaved] = useState<Review | null>(null);

  function restart(): void {
    setFile(null);
    setReview(null);
    setSaved(null);
  }

  if (!file) {
    return <PickStep onOpened={setFile} />;
  }
  if (!review) {
    return (
      <ColumnsStep
        file={file}
        onChange={mapping => setFile({...file, mapping})}
        onRead={setReview}
        onBack={restart}
      />
    );
  }
  if (!saved) {
    return (
      <ReviewStep
        initial={review}
        onSaved={setSaved}
        onBack={() => setReview(null)}
      />
    );
  }
  return (
    <SummaryStep fileName={file.name} review={saved} onRestart={restart} />
  );
}
