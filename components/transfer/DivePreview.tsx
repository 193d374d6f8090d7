import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {type OpenFile, previewDive} from '../../models/import/reader';
import {joinFacts} from '../../translation/formatter';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {Column, SideBySide} from '../generic/Layout';
import {Text} from '../generic/Text';
import {diveDetails} from './wording';

const FIGURES = [
  ['maxDepthM', 'depth'],
  ['bottomTimeMin', 'duration'],
] as const;

/** The first dive under the current mapping, where a wrong guess shows at once. */
export function DivePreview({file}: {file: OpenFile}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const dive = useMemo(() => previewDive(file, today)?.dive, [file, today]);
  if (!dive) {
    return null;
  }
  const details = diveDetails(format, dive);
  return (
    <DeepPanel role="group" aria-label={t('transfer.columns.preview')}>
      <Column gap="md">
        <Column>
          <Text variant="label" color="mist">
            {t('transfer.columns.preview')}
          </Text>
          <Text variant="subtitle" color="white">
            {dive.site ?? t('dive.noSite')}
          </Text>
          <Text color="white">
            {joinFacts(
              dive.date ? format.date(dive.date, 'long') : t('transfer.noDate'),
              dive.entryTime,
            )}
          </Text>
        </Column>
        <SideBySide>
          {FIGURES.map(([field, quantity]) => (
            <Column key={field}>
              <Text variant="label" color="mist">
                {t(`dive.fields.${field}`)}
              </Text>
              <Text variant="title" color="white">
                {format.quantity(quantity, dive[field]) ?? '–'}
              </Text>
            </Column>
          ))}
        </SideBySide>
        {details ? (
          <Text variant="secondary" color="white">
            {details}
          </Text>
        ) : null}
      </Column>
    </DeepPanel>
  );
}
