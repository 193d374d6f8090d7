import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CalendarDate} from '../../models/calendar';
import type {ServiceRecord} from '../../models/gear/gear';
import {compareText} from '../../models/text';
import {radius, space, TOUCH_SIZE} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {DeleteDialog} from '../generic/DeleteDialog';
import {useFormat} from '../generic/hooks/use-format';
import {Icon} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';

interface Props {
  services: readonly ServiceRecord[];
  purchasedOn: CalendarDate | null;
}

function RecordActions({record}: {record: ServiceRecord}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const date = useFormat().date(record.date);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('gear.service.editOn', {date})}
        onPress={() =>
          navigation.navigate('ServiceForm', {
            gearId: record.gearId,
            serviceId: record.id,
          })
        }
      />
      <IconButton
        icon={Trash}
        color="quiet"
        label={t('gear.service.deleteOn', {date})}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteDialog
          type="service"
          ids={[record.id]}
          title={t('gear.service.deleteTitle')}
          body={t('gear.service.deleteBody')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Services and the purchase, newest first. */
export function ServiceTimeline({services, purchasedOn}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const events = [
    ...services.map(record => ({date: record.date, record})),
    ...(purchasedOn ? [{date: purchasedOn, record: null}] : []),
  ].sort((a, b) => compareText(b.date, a.date));

  return (
    <View role="list">
      {events.map(({date, record}, index) => (
        <View key={record?.id ?? date} role="listitem" style={styles.event}>
          <View style={styles.rail}>
            <View style={[styles.knot, index === 0 && styles.latest]}>
              <Icon
                glyph={record ? Wrench : ShoppingBag}
                color={index === 0 ? 'onAction' : 'action'}
                size={18}
              />
            </View>
            {index < events.length - 1 && <View style={styles.line} />}
          </View>
          <Column fill style={styles.entry}>
            <Row style={styles.head}>
              <Column fill>
                <Text variant="heading">{format.date(date)}</Text>
                {record?.shop !== null && (
                  <Text variant="secondary" color="quiet">
                    {record?.shop ?? t('gear.fields.purchasedOn')}
                  </Text>
                )}
              </Column>
              {record && <RecordActions record={record} />}
            </Row>
            {record?.notes ? <Text selectable>{record.notes}</Text> : null}
          </Column>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  event: {flexDirection: 'row', gap: space.md},
  rail: {alignItems: 'center'},
  knot: {
    marginVertical: 6,
    padding: 9,
    borderRadius: radius.pill,
    backgroundColor: theme.panel,
  },
  latest: {backgroundColor: theme.action},
  line: {flex: 1, width: 2, backgroundColor: theme.hairline},
  entry: {paddingBottom: space.lg},
  head: {minHeight: TOUCH_SIZE, gap: 0},
}));
