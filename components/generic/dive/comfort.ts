import type {TFunction} from 'i18next';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import {type Comfort, COMFORTS} from '../../../models/dives/dive';
import type {Glyph} from '../Icon';
import type {Option} from '../Segments';

export const COMFORT_ICONS: Record<Comfort, Glyph> = {
  cold: Snowflake,
  ok: Smile,
  warm: Sun,
};

export function comfortOptions(t: TFunction): Array<Option<Comfort>> {
  return COMFORTS.map(value => ({
    value,
    label: t(`dive.comforts.${value}`),
    icon: COMFORT_ICONS[value],
  }));
}
