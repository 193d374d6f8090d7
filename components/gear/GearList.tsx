import Backpack from 'lucide-react-native/icons/backpack';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {groupGear} from '../../models/gear/inventory';
import {countDue} from '../../models/gear/servicing';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {joinFacts} from '../../translation/formatter';
import {Absent} from '../generic/Absent';
import {EmptyState} from '../generic/EmptyState';
import {FLOATING_CLEARANCE} from '../generic/FloatingButton';
import {useToday} from '../generic/hooks/use-today';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {GearRow} from './GearRow';
import {useGearStatuses} from './use-gear-statuses';

export function GearList(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const gear = useGearStatuses();
  const add = {
    label: t('gear.add'),
    onPress: () => navigation.navigate('GearForm'),
  };

  if (!gear) {
    return <Absent />;
  }
  if (gear.length === 0) {
    return (
      <Screen>
        <PageTitle title={t('tabs.gear')} />
        <EmptyState
          icon={Backpack}
          title={t('gear.emptyTitle')}
          body={t('gear.emptyBody')}
          actions={[{...add, icon: Plus}]}
        />
      </Screen>
    );
  }

  const due = countDue(gear, today);
  return (
    <Screen scrolls={false} floating={add}>
      <SectionList
        sections={groupGear(gear)}
        stickySectionHeadersEnabled={false}
        // Each group's header and empty footer count as rows.
        initialNumToRender={15}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.title}>
            <PageTitle title={t('tabs.gear')}>
              <Text variant="secondary" color="quiet">
                {joinFacts(
                  t('gear.count', {count: gear.length}),
                  due > 0 && t('gear.dueCount', {count: due}),
                )}
              </Text>
            </PageTitle>
          </View>
        }
        renderSectionHeader={({section}) => (
          <Text
            role="heading"
            aria-level={2}
            variant="label"
            style={styles.group}>
            {t(`gear.groups.${section.key}`)}
          </Text>
        )}
        renderItem={({item}) => (
          <View style={styles.row}>
            <GearRow item={item} today={today} />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = themedStyles(theme => ({
  list: {paddingBottom: FLOATING_CLEARANCE},
  title: {padding: PAGE_MARGIN, paddingBottom: space.sm},
  group: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: space.sm,
    backgroundColor: theme.panel,
  },
  row: {paddingHorizontal: PAGE_MARGIN},
}));
