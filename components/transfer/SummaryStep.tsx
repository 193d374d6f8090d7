import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Rows from 'lucide-react-native/icons/rows-3';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Review, tallyOf} from '../../models/import/review';
import {Button} from '../generic/Button';
import {IconTile} from '../generic/IconTile';
import {Column} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {AddedDives} from './AddedDives';
import {PriorDivesOffer} from './PriorDivesOffer';

const NOT_ADDED = [
  {key: 'duplicates', icon: Copy},
  {key: 'passedOver', icon: Ban},
  {key: 'leftOut', icon: Rows},
] as const;

interface Props {
  fileName: string;
  review: Review;
  onRestart: () => void;
}

export function SummaryStep({
  fileName,
  review,
  onRestart,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const tally = tallyOf(review);
  return (
    <Screen
      footer={
        <Button
          label={t('transfer.summary.openLog')}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'log',
              params: {screen: 'Log', pop: true},
            })
          }
        />
      }>
      <PageTitle title={t('log.importCsv')} subtitle={fileName} />
      <AddedDives review={review} />
      <Column>
        {NOT_ADDED.filter(({key}) => tally[key] > 0).map(({key, icon}) => (
          <ListRow
            key={key}
            title={t(`transfer.summary.${key}`)}
            leading={<IconTile icon={icon} />}
            trailing={
              <Text variant="heading" weight="bold">
                {tally[key]}
              </Text>
            }
          />
        ))}
      </Column>
      <PriorDivesOffer review={review} />
      <Button
        kind="plain"
        label={t('transfer.summary.another')}
        onPress={onRestart}
      />
    </Screen>
  );
}
