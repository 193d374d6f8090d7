import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Earth from 'lucide-react-native/icons/earth';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type {Grouping} from '../../models/dives/labels';
import type {Glyph} from '../generic/Icon';

export const GROUPING_ICONS: Record<Grouping, Glyph> = {
  year: CalendarDays,
  location: Earth,
  site: MapPin,
  buddy: Users,
  tag: Tag,
};
