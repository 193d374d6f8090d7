import {useState} from 'react';
import {useTranslation} from 'react-i18next';

const EXPLAINED = [
  'unreachable',
  'wrong_code',
  'expired_code',
  'rate_limited',
  'mail_failed',
] as const;

interface Step {
  isBusy: boolean;
  error: string | undefined;
  /** Answers whether the request succeeded. */
  run: (request: {unwrap: () => Promise<unknown>}) => Promise<boolean>;
}

/** Follows a dispatched request, and words its failure. */
export function useSignInStep(): Step {
  const {t} = useTranslation();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<
    (typeof EXPLAINED)[number] | 'other'
  >();

  const run: Step['run'] = request => {
    setBusy(true);
    setProblem(undefined);
    return request
      .unwrap()
      .then(() => true)
      .catch(({code}: {code?: string}) => {
        setProblem(EXPLAINED.find(known => known === code) ?? 'other');
        return false;
      })
      .finally(() => setBusy(false));
  };

  return {isBusy, error: problem && t(`signIn.problems.${problem}`), run};
}
