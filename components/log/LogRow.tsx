import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DiveSummary} from '../../services/logbook/logbook-service';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {DayHeading} from '../generic/dive/DayHeading';
import {DiveRow} from '../generic/dive/DiveRow';
import {SwipeRow} from '../generic/SwipeRow';
import {useAppNavigation} from '../routes';

const IGNORE_PRESS = {onPress: () => {}};

interface Props {
  dive: DiveSummary;
  startsDay: boolean;
  /** Undefined unless dives are being selected. */
  isSelected: boolean | undefined;
  onToggle: (diveId: string) => void;
  onDelete: (diveIds: string[]) => void;
}

function Entry({
  dive,
  startsDay,
  isSelected,
  onToggle,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const toggle = (): void => onToggle(dive.id);
  const behaviour =
    isSelected === undefined
      ? {onLongPress: toggle}
      : {
          onLongPress: toggle,
          onPress: toggle,
          choice: {role: 'checkbox', checked: isSelected} as const,
        };
  return (
    <>
      {startsDay && <DayHeading date={dive.date} location={dive.location} />}
      <SwipeRow
        enabled={isSelected === undefined}
        actions={[
          {
            label: t('actions.edit'),
            icon: Pencil,
            ground: 'action',
            onPress: () => navigation.navigate('DiveEdit', {diveId: dive.id}),
          },
          {
            label: t('actions.delete'),
            icon: Trash,
            ground: 'red',
            onPress: () => onDelete([dive.id]),
          },
        ]}>
        {isMoved => (
          <View style={styles.margins}>
            <DiveRow dive={dive} {...(isMoved ? IGNORE_PRESS : behaviour)} />
          </View>
        )}
      </SwipeRow>
    </>
  );
}

export const LogRow = memo(Entry);

const styles = StyleSheet.create({margins: {paddingHorizontal: PAGE_MARGIN}});
