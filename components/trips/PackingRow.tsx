import isEqual from 'fast-deep-equal';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import House from 'lucide-react-native/icons/house';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {PatchOf} from '../../models/sync/record-types';
import type {PackingItem} from '../../models/trips/packing';
import {useAdapters} from '../../store/hooks';
import {space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {type Formatter, joinFacts} from '../../translation/formatter';
import {CheckMark} from '../generic/CheckMark';
import {GearPictogram} from '../generic/GearPictogram';
import {useFormat} from '../generic/hooks/use-format';
import {Icon} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {describeGear} from './wording';

interface Props {
  item: PackingItem;
  onChange: (patch: PatchOf<'trip'>) => void;
}

function nameOf(item: PackingItem, format: Formatter): string {
  switch (item.kind) {
    case 'gear':
      return describeGear(item.gear, format);
    case 'standard':
      return format.t(`trips.packing.items.${item.key}`);
    case 'own':
      return item.name;
  }
}

function ItemRow({item, onChange}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const {t} = format;
  const {haptics} = useAdapters();
  const {key, isPacked, isTaken} = item;
  const name = nameOf(item, format);
  const gear = item.kind === 'gear' ? item.gear : null;
  const model = gear ? format.gear(gear) : name;
  const detail = joinFacts(
    !isTaken && t('trips.packing.notTaking'),
    model !== name && model,
    gear && format.quantity('thickness', gear.thicknessMm),
  );

  function tick(): void {
    haptics.tick();
    onChange({packed: {[key]: !isPacked}});
  }

  const label = (
    <>
      {gear && <GearPictogram category={gear.category} size={40} />}
      <Column fill>
        <Text
          weight="semibold"
          color={isTaken && !isPacked ? 'text' : 'quiet'}
          style={!isTaken && styles.struck}>
          {name}
        </Text>
        {detail !== '' && (
          <Text variant="secondary" color="quiet">
            {detail}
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
        <Row gap="md" style={styles.item}>
          <Icon glyph={House} color="quiet" size={26} />
          {label}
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
            item: model,
          })}
          onPress={() => onChange({notTaking: {[key]: isTaken}})}
        />
      )}
    </Row>
  );
}

/** A tick rebuilds the whole list, and should redraw one row. */
export const PackingRow = memo(ItemRow, isEqual);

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

  struck: {textDecorationLine: 'line-through'},
}));
