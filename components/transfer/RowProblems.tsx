import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Problem} from '../../models/import/candidate';
import {Banner} from '../generic/Banner';
import {problemText} from './wording';

export function RowProblems({
  problems,
}: {
  problems: readonly Problem[];
}): ReactElement | null {
  const {t} = useTranslation();
  return problems.length === 0 ? null : (
    <Banner
      tone="amber"
      message={problems.map(problem => problemText(t, problem)).join('\n')}
    />
  );
}
