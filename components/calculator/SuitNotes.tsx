import Ruler from 'lucide-react-native/icons/ruler';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Advice} from '../../models/advice';
import type {CalculatorInputs} from '../../models/advice/calculator';
import {warmthToSpare} from '../../models/advice/steps';
import {roughSuitSize} from '../../models/advice/suit-size';
import {ownedWetsuits} from '../../models/gear/inventory';
import {GearPictogram} from '../generic/GearPictogram';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {IconTile} from '../generic/IconTile';
import {Column} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {useAppNavigation} from '../routes';

interface Props {
  advice: Advice;
  inputs: CalculatorInputs;
}

/** Which suit to pack or rent. */
export function SuitNotes({
  advice: {suggestedStep},
  inputs: {bodyWeightKg, heightCm},
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const wetsuits = useLiveQuery({
    key: ['wetsuits'],
    topics: ['gear'],
    read: async ({records}) => ownedWetsuits(await records.all('gear')),
  });
  const owned = wetsuits?.find(
    ({thicknessMm}) =>
      thicknessMm !== null && warmthToSpare(thicknessMm, suggestedStep) === 0,
  );
  const size =
    bodyWeightKg !== null && heightCm !== null
      ? roughSuitSize(bodyWeightKg, heightCm)
      : null;
  if (!owned && !size) {
    return null;
  }
  return (
    <Column>
      {owned && (
        <ListRow
          leading={<GearPictogram category="wetsuit" size={40} />}
          title={format.gear(owned)}
          subtitle={t('advice.ownedSuit')}
          onPress={() => navigation.navigate('GearDetail', {gearId: owned.id})}
        />
      )}
      {size && (
        <ListRow
          leading={<IconTile icon={Ruler} />}
          title={t('advice.rentalSize', {size})}
          subtitle={t('advice.rentalSizeHint')}
        />
      )}
    </Column>
  );
}
