import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LogbookFigures} from '../../services/logbook/statistics-service';
import {joinFacts} from '../../translation/formatter';
import {useFormat} from '../generic/hooks/use-format';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';

const KINDS = {
  deepest: {icon: ArrowDownToLine, quantity: 'depth'},
  longest: {icon: Timer, quantity: 'duration'},
  coldest: {icon: Snowflake, quantity: 'temperature'},
  warmest: {icon: Sun, quantity: 'temperature'},
} as const;

export function Records({
  records,
  career,
}: Pick<LogbookFigures, 'records' | 'career'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Section title={t('log.statistics.records')}>
      {records.map(({kind, value, id, site, date}) => {
        const best = kind === 'deepest' ? career.deepestM : value;
        const isLogged = best === value;
        return (
          <ListRow
            key={kind}
            leading={<IconTile icon={KINDS[kind].icon} />}
            title={t(`log.statistics.kinds.${kind}`)}
            subtitle={
              isLogged
                ? joinFacts(site, format.date(date))
                : t('log.statistics.beforeLogbook')
            }
            trailing={
              <Text variant="heading" weight="bold">
                {format.quantity(KINDS[kind].quantity, best)}
              </Text>
            }
            onPress={
              isLogged
                ? () => navigation.navigate('LoggedDive', {diveId: id})
                : undefined
            }
          />
        );
      })}
    </Section>
  );
}
