import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {type Status, STATUSES, statusOf} from '../../models/import/candidate';
import type {ReviewRow} from '../../models/import/review';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {Divider} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Text} from '../generic/Text';
import {ChoiceChips} from './ChoiceChips';
import {ReviewCard, type RowActions} from './ReviewCard';

const FILTERS = ['all', ...STATUSES] as const;

interface Props extends RowActions {
  rows: readonly ReviewRow[];
  /** The same rows before any edit. The filters go by these, so that a fixed dive stays in view. */
  asRead: readonly ReviewRow[];
}

export function ReviewList({
  rows,
  asRead,
  onChange,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState<Status | 'all'>('all');
  const statuses = useMemo(() => asRead.map(statusOf), [asRead]);
  const rowsUnder = (filter: Status | 'all'): readonly ReviewRow[] =>
    filter === 'all'
      ? rows
      : rows.filter((_, index) => statuses[index] === filter);
  const filters = FILTERS.map(filter => ({
    filter,
    total: rowsUnder(filter).length,
  })).filter(({total}) => total > 0);

  return (
    <>
      <View style={styles.top}>
        <PageTitle title={t('transfer.review.title')}>
          <Text
            variant="secondary"
            color="quiet"
            accessibilityLiveRegion="polite">
            {t('transfer.review.progress', {
              accepted: rows.filter(row => row.decision === 'accepted').length,
              total: rows.length,
            })}
          </Text>
        </PageTitle>
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.margins}>
          <ChoiceChips
            label={t('transfer.review.filter')}
            options={filters.map(({filter, total}) => ({
              value: filter,
              label: t(`transfer.review.filters.${filter}`, {total}),
            }))}
            value={chosen}
            onChange={setChosen}
          />
        </ScrollView>
      </View>
      <Divider />
      <FlatList
        key={chosen}
        data={rowsUnder(chosen)}
        keyExtractor={row => String(row.line)}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={styles.margins}
        renderItem={({item}) => (
          <ReviewCard row={item} onChange={onChange} onEdit={onEdit} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: {padding: PAGE_MARGIN, paddingBottom: space.xs},
  margins: {paddingHorizontal: PAGE_MARGIN, paddingBottom: space.xs},
});
