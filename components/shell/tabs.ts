import Backpack from 'lucide-react-native/icons/backpack';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import IdCard from 'lucide-react-native/icons/id-card';
import Plane from 'lucide-react-native/icons/plane';
import type {ComponentType} from 'react';
import {CardsTabBadge} from '../cards/CardsTabBadge';
import {GearTabBadge} from '../gear/GearTabBadge';
import type {Glyph} from '../generic/Icon';
import type {PageRoutes, TabName} from '../routes';

interface Tab {
  name: TabName;
  home: keyof PageRoutes;
  icon: Glyph;
  /** Drawn over the icon's corner. */
  Badge?: ComponentType;
}

export const TABS: readonly Tab[] = [
  {name: 'log', home: 'Log', icon: BookOpen},
  {name: 'trips', home: 'Trips', icon: Plane},
  {name: 'gear', home: 'Gear', icon: Backpack, Badge: GearTabBadge},
  {name: 'cards', home: 'Cards', icon: IdCard, Badge: CardsTabBadge},
  {name: 'more', home: 'More', icon: Ellipsis},
];
