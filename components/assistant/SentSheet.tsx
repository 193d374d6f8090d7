import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import type {DiverContext, SuitRange} from '../../models/assistant/context';
import {LANGUAGE_NAMES} from '../../models/language';
import {type Formatter, joinFacts} from '../../translation/formatter';
import {Banner} from '../generic/Banner';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';
import {Column} from '../generic/Layout';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';

/** Every list of the context: one that is added there must be worded here. */
type ListName = Exclude<keyof DiverContext, 'totalDives' | 'deepestM'>;

function listsOf(
  diver: DiverContext,
  format: Formatter,
): Record<ListName, string[]> {
  const {t} = format;
  const suitIn = ({suit, fromC, toC}: SuitRange): string =>
    joinFacts(
      format.suitStep(suit),
      format.roughly('temperature', [fromC, toC]),
    );
  return {
    certifications: diver.certifications.map(card =>
      joinFacts(
        `${card.agency} ${card.level}`,
        format.quantity('depth', card.depthLimitM),
        card.aboveEntryLevel && t('assistant.sent.aboveEntryLevel'),
      ),
    ),
    suitHistory: diver.suitHistory.map(worn =>
      joinFacts(
        suitIn(worn),
        worn.comfort && t(`dive.comforts.${worn.comfort}`),
        t('dive.count', {count: worn.dives}),
      ),
    ),
    suitAdvice: diver.suitAdvice.map(suitIn),
    recentSites: diver.recentSites.map(({site, location}) =>
      joinFacts(site, location),
    ),
  };
}

interface Props {
  diver: DiverContext;
  messageCount: number;
  onClose: () => void;
}

/** Shows the very context that goes with the next question. */
export function SentSheet({diver, messageCount, onClose}: Props): ReactElement {
  const format = useFormat();
  const {t} = format;
  const lists = Object.entries(listsOf(diver, format)) as Array<
    [ListName, string[]]
  >;
  return (
    <Sheet title={t('assistant.sent.title')} onClose={onClose}>
      <Text color="quiet">{t('assistant.sent.intro')}</Text>
      <Banner
        tone="green"
        icon={ShieldCheck}
        message={t('assistant.sent.never')}
      />
      <Facts
        facts={[
          {
            label: t('assistant.sent.totalDives'),
            value: format.number(diver.totalDives),
          },
          {
            label: t('assistant.sent.deepest'),
            value: format.quantity('depth', diver.deepestM),
          },
          {
            label: t('assistant.sent.messages'),
            value: format.number(messageCount),
          },
          {
            label: t('assistant.sent.settings'),
            value: joinFacts(
              LANGUAGE_NAMES[format.language],
              format.unit('depth'),
              format.unit('temperature'),
            ),
          },
        ]}
      />
      {lists.map(([name, lines]) => (
        <Column key={name} gap="xs">
          <Text variant="label" color="action">
            {t(`assistant.sent.${name}`)}
          </Text>
          {lines.map((line, index) => (
            <Text key={index}>{line}</Text>
          ))}
          {lines.length === 0 && (
            <Text color="quiet">{t('common.notRecorded')}</Text>
          )}
        </Column>
      ))}
    </Sheet>
  );
}
