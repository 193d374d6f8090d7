import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {Tone} from '../../stylesheets/themes';
import type {Glyph} from './Icon';

/** Colour never speaks alone. */
export const TONE_ICONS: Record<Tone, Glyph> = {
  neutral: Info,
  info: Info,
  green: Check,
  amber: TriangleAlert,
  red: CircleX,
};
