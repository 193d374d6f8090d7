import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {cardName, type Gap, keyOf} from '../../services/paperwork/gaps';
import type {Paperwork} from '../../services/paperwork/paperwork-service';
import {StatusRow} from './StatusRow';

interface Props {
  paperwork: Paperwork;
  onFix: (gap: Gap) => void;
}

export function PaperworkGaps({
  paperwork: {gaps, missingLetters},
  onFix,
}: Props): ReactElement {
  const {t} = useTranslation();

  function reasonsOf({fields, photos}: Gap): string[] {
    const labels = fields.map(field => t(`paperwork.fields.${field}`));
    return [
      ...(labels.length > 0
        ? [t('paperwork.sheet.blanks', {fields: labels.join(', ')})]
        : []),
      ...photos.map(photo => t(`paperwork.photoGaps.${photo}`)),
    ];
  }

  return (
    <>
      {gaps.map(gap => (
        <StatusRow
          key={keyOf(gap.source)}
          level="amber"
          title={
            'card' in gap.source
              ? cardName(gap.source)
              : t(`paperwork.sheet.${gap.source.type}`)
          }
          reasons={reasonsOf(gap)}
          word={t('trips.readiness.levels.red')}
          onPress={() => onFix(gap)}
        />
      ))}
      {missingLetters.length > 0 && (
        <StatusRow
          level="amber"
          title={t('paperwork.sheet.lettersTitle')}
          reasons={[
            t('paperwork.sheet.letters', {letters: missingLetters.join(' ')}),
          ]}
        />
      )}
    </>
  );
}
