import {useMutation} from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Language} from '../../models/language';
import type {TripFacts} from '../../models/trips/facts';
import {assessReadiness} from '../../models/trips/readiness';
import type {SharedFile} from '../../services/ports';
import {useAdapters} from '../../store/hooks';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Select} from '../generic/form/ChoiceField';
import {LANGUAGE_OPTIONS} from '../generic/LanguageSheet';
import {Sheet} from '../generic/Sheet';
import {useAppNavigation} from '../routes';
import {openGap} from './fixes';
import {PaperworkGaps} from './PaperworkGaps';
import {ReadinessRows} from './ReadinessRows';
import {usePaperwork} from './use-paperwork';

interface Props {
  facts: TripFacts;
  language: Language;
  onLanguageChange: (language: Language) => void;
  onClose: () => void;
}

/** Warns of what is red or blank, then shares the PDF either way. */
export function PaperworkSheet({
  facts,
  language,
  onLanguageChange,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {shareSheet} = useAdapters();
  const {
    data: paperwork,
    isFetching,
    isError,
    refetch,
  } = usePaperwork(facts, language);
  const sharing = useMutation({
    mutationFn: (file: SharedFile) => shareSheet.share([file]),
    onSuccess: outcome => outcome === 'shared' && onClose(),
  });

  const redRows = assessReadiness(facts).filter(row => row.level === 'red');
  const hasWarnings = [
    redRows,
    paperwork?.gaps,
    paperwork?.missingLetters,
  ].some(list => list?.length);
  const readyLabel = hasWarnings ? 'shareAnyway' : 'share';

  const footer = isError ? (
    <>
      <Banner tone="red" message={t('paperwork.sheet.makeFailed')} />
      <Button label={t('actions.retry')} busy={isFetching} onPress={refetch} />
    </>
  ) : (
    <>
      {sharing.isError && (
        <Banner tone="red" message={t('paperwork.sheet.shareFailed')} />
      )}
      <Button
        icon={Share}
        label={t(`paperwork.sheet.${isFetching ? 'making' : readyLabel}`)}
        busy={isFetching || sharing.isPending}
        onPress={() => paperwork && sharing.mutate(paperwork.file)}
      />
    </>
  );

  return (
    <Sheet title={t('paperwork.sheet.title')} onClose={onClose} footer={footer}>
      <Select
        label={t('paperwork.sheet.language')}
        hint={
          paperwork &&
          t('paperwork.sheet.summary', {count: paperwork.pageCount})
        }
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={onLanguageChange}
      />
      {hasWarnings ? (
        <View>
          <Banner tone="amber" message={t('paperwork.sheet.incomplete')} />
          <ReadinessRows facts={facts} rows={redRows} />
          {paperwork && (
            <PaperworkGaps
              paperwork={paperwork}
              onFix={gap => openGap(navigation, facts.trip, gap)}
            />
          )}
        </View>
      ) : (
        paperwork && (
          <Banner tone="green" message={t('paperwork.sheet.complete')} />
        )
      )}
    </Sheet>
  );
}
