import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LABEL_KINDS} from '../../models/dives/labels';
import {DeepPanel} from '../generic/DeepPanel';
import {Icon} from '../generic/Icon';
import {IconTile} from '../generic/IconTile';
import {Column, Row} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useAppNavigation} from '../routes';
import {GROUPING_ICONS} from './groupings';

const GROUPINGS = ['year', ...LABEL_KINDS] as const;

export function BrowseScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <PageTitle title={t('log.browse')} />
      <Touchable onPress={() => navigation.navigate('LogbookFigures')}>
        <DeepPanel>
          <Row gap="lg">
            <Icon glyph={ChartColumn} color="white" size={36} />
            <Column fill>
              <Text variant="subtitle" color="white">
                {t('log.statistics.title')}
              </Text>
              <Text variant="secondary" color="white">
                {t('log.statistics.teaser')}
              </Text>
            </Column>
            <Icon glyph={ChevronRight} color="white" />
          </Row>
        </DeepPanel>
      </Touchable>
      <Column>
        {GROUPINGS.map(grouping => (
          <ListRow
            key={grouping}
            leading={<IconTile icon={GROUPING_ICONS[grouping]} />}
            title={t(`log.groupings.${grouping}`)}
            onPress={() => navigation.navigate('Groups', {grouping})}
          />
        ))}
      </Column>
    </Screen>
  );
}
