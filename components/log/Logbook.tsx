import {useScrollToTop} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {
  type DiveFilter,
  type DiveSummary,
  readDiveIds,
} from '../../services/logbook/logbook-service';
import {useAccount} from '../../store/hooks';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {DeleteDialog} from '../generic/DeleteDialog';
import {diveDeletion} from '../generic/dive/deletion';
import {useDivePages} from '../generic/dive/use-dive-pages';
import {EmptyState} from '../generic/EmptyState';
import {FLOATING_CLEARANCE} from '../generic/FloatingButton';
import {Column} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Spinner} from '../generic/Progress';
import {Screen, type ScreenProps} from '../generic/Screen';
import {SearchBox} from '../generic/SearchBox';
import {useAppNavigation} from '../routes';
import {LogRow} from './LogRow';
import {SelectionBar} from './SelectionBar';
import {TotalsLine} from './TotalsLine';
import {UnsavedDay} from './UnsavedDay';
import {useSelection} from './use-selection';

interface Props extends Pick<ScreenProps, 'leading' | 'actions' | 'floating'> {
  title: string;
  /** Without one, the whole logbook. */
  group?: DiveFilter;
  whenEmpty: ReactElement;
}

/** A list of dives with search and selection. */
export function Logbook({
  title,
  group,
  whenEmpty,
  leading,
  actions = [],
  floating,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const [search, setSearch] = useState('');
  const [doomedIds, setDoomedIds] = useState<string[] | null>(null);
  const selection = useSelection();
  const filter = {...group, search};
  const {dives, isOutdated, loadMore} = useDivePages(filter);
  const list = useRef<FlatList<DiveSummary>>(null);
  useScrollToTop(list);
  const isEmpty = dives?.length === 0 && search === '' && !isOutdated;

  // The totals scan the whole logbook, so they wait for the rows.
  const [shownSearch, setShownSearch] = useState(search);
  if (!isOutdated && shownSearch !== search) {
    setShownSearch(search);
  }

  function find(text: string): void {
    setSearch(text);
    list.current?.scrollToOffset({offset: 0, animated: false});
  }

  function chrome(): ScreenProps {
    const {ids} = selection;
    if (ids) {
      return {
        leading: {icon: X, label: t('actions.cancel'), onPress: selection.end},
        footer: (
          <SelectionBar
            count={ids.size}
            onSelectAll={() => readDiveIds(account, filter).then(selection.add)}
            onChange={() =>
              navigation.navigate('BulkEdit', {diveIds: [...ids]})
            }
            onDelete={() => setDoomedIds([...ids])}
          />
        ),
      };
    }
    const select = {
      icon: ListChecks,
      label: t('log.select'),
      onPress: () => selection.add([]),
    };
    return isEmpty
      ? {actions}
      : {leading, floating, actions: [select, ...actions]};
  }

  const noResults = (
    <EmptyState
      icon={SearchX}
      title={t('log.noResultsTitle')}
      body={t('log.noResultsBody')}
      actions={[
        {kind: 'secondary', label: t('log.showAll'), onPress: () => find('')},
      ]}
    />
  );

  return (
    <Screen scrolls={false} {...chrome()}>
      <Column gap="sm" style={styles.top}>
        <PageTitle title={title}>
          {dives && <TotalsLine group={group} search={shownSearch} />}
        </PageTitle>
        {!isEmpty && (
          <SearchBox
            label={t('log.search')}
            placeholder={t('log.searchHint')}
            value={search}
            onChange={find}
          />
        )}
        {!group && <UnsavedDay />}
      </Column>
      {dives ? (
        <FlatList
          ref={list}
          data={dives}
          initialNumToRender={9}
          windowSize={7}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.rows}
          ListEmptyComponent={isEmpty ? whenEmpty : noResults}
          renderItem={({item, index}) => (
            <LogRow
              dive={item}
              startsDay={item.date !== dives[index - 1]?.date}
              isSelected={selection.ids?.has(item.id)}
              onToggle={selection.toggle}
              onDelete={setDoomedIds}
            />
          )}
        />
      ) : (
        <Spinner />
      )}
      {doomedIds && (
        <DeleteDialog
          {...diveDeletion(t, doomedIds)}
          onClose={() => setDoomedIds(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {padding: PAGE_MARGIN, paddingBottom: space.md},
  rows: {flexGrow: 1, paddingBottom: FLOATING_CLEARANCE},
});
