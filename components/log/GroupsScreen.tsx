import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {readGroups} from '../../services/logbook/label-service';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {joinFacts} from '../../translation/formatter';
import {EmptyState} from '../generic/EmptyState';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {Column} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {PageTitle} from '../generic/PageTitle';
import {Spinner} from '../generic/Progress';
import {Screen} from '../generic/Screen';
import {SearchBox} from '../generic/SearchBox';
import {type RouteProps, useAppNavigation} from '../routes';
import {GROUPING_ICONS} from './groupings';

export function GroupsScreen({route}: RouteProps<'Groups'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {grouping} = route.params;
  const [search, setSearch] = useState('');
  const groups = useLiveQuery({
    key: ['groups', grouping, search],
    topics: ['dive'],
    read: data => readGroups(data, grouping, search),
    keepPrevious: true,
  });
  const empty = (
    <EmptyState
      icon={GROUPING_ICONS[grouping]}
      title={t('log.noGroupsTitle')}
      body={t('log.noGroupsBody')}
      actions={[
        {
          kind: 'secondary',
          label: t('log.showAll'),
          onPress: navigation.popToTop,
        },
      ]}
    />
  );
  return (
    <Screen scrolls={false}>
      <Column gap="xs" style={styles.top}>
        <PageTitle title={t(`log.groupings.${grouping}`)} />
        {grouping !== 'year' && (
          <SearchBox
            label={t('log.searchNames')}
            value={search}
            onChange={setSearch}
          />
        )}
      </Column>
      <FlatList
        data={groups}
        keyExtractor={group => group.name}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={groups ? empty : <Spinner />}
        renderItem={({item: {name, diveCount, lastDiveOn}}) => (
          <ListRow
            title={name}
            subtitle={joinFacts(
              t('dive.count', {count: diveCount}),
              t('log.lastOn', {date: format.date(lastDiveOn)}),
            )}
            onPress={() => navigation.navigate('GroupDives', {grouping, name})}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {padding: PAGE_MARGIN, paddingBottom: 0},
  rows: {flexGrow: 1, padding: PAGE_MARGIN, paddingTop: 0},
});
