import type {TFunction} from 'i18next';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import House from 'lucide-react-native/icons/house';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {gearName} from '../../models/gear/inventory';
import type {PatchOf} from '../../models/sync/record-types';
import type {PackingItem} from '../../models/trips/packing';
import {useAdapters} from '../../store/hooks';
import {space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Badge} from '../generic/Badge';
import {CheckMark} from '../generic/CheckMark';
import {GearPictogram} from '../generic/GearPictogram';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';

interface Props {
  item: PackingItem;
  onChange: (patch: PatchOf<'trip'>) => void;
}

function nameOf(item: PackingItem, t: TFunction): string {
  switch (item.kind) {
    case 'gear':
      return t(`gear.categories.${item.gear.category}`);
    case 'standard':
      return t(`trips.packing.items.${item.key}`);
    case 'own':
      return item.name;
  }
}

export function PackingRow({item, onChange}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {haptics} = useAdapters();
  const {key, isPacked, isTaken} = item;
  const name = nameOf(item, t);
  const model = item.kind === 'gear' ? gearName(item.gear) : null;

  function tick(): void {
    haptics.tick();
    onChange({packed: {[key]: !isPacked}});
  }

  const label = (
    <>
      {item.kind === 'gear' && (
        <GearPictogram category={item.gear.category} size={40} />
      )}
      <Column fill>
        <Text
          weight="semibold"
          color={isTaken && !isPacked ? 'text' : 'quiet'}
          style={!isTaken && styles.struck}>
          {name}
        </Text>
        {model !== null && (
          <Text variant="secondary" color="quiet">
            {model}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <Row gap="xs" style={styles.row}>
      {isTaken ? (
        <Touchable
          role="checkbox"
          aria-checked={isPacked}
          onPress={tick}
          style={styles.item}>
          <CheckMark checked={isPacked} />
          {label}
        </Touchable>
      ) : (
        <Row style={[styles.item, styles.withoutBox]}>
          {label}
          <Badge
            tone="neutral"
            icon={House}
            label={t('trips.packing.notTaking')}
          />
        </Row>
      )}
      {item.kind === 'own' ? (
        <IconButton
          icon={Trash}
          color="quiet"
          label={t('trips.packing.remove', {item: name})}
          onPress={() =>
            onChange({ownItems: {[key]: null}, packed: {[key]: null}})
          }
        />
      ) : (
        <IconButton
          icon={isTaken ? CircleMinus : Undo}
          color={isTaken ? 'fieldEdge' : 'action'}
          label={t(isTaken ? 'trips.packing.leave' : 'trips.packing.take', {
            item: model ?? name,
          })}
          onPress={() => onChange({notTaking: {[key]: isTaken}})}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(theme => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
  item: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  withoutBox: {paddingLeft: 38},
  struck: {textDecorationLine: 'line-through'},
}));
