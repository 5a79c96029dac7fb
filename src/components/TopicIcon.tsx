import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';

import type { Topic } from '../api/types';
import { useColors } from '../theme/useColors';
import { IconTile } from './IconTile';

export const TOPIC_ICONS: Record<Topic, LucideIcon> = {
  car: Car,
  home: House,
  plants: Sprout,
  pets: PawPrint,
  sell: Tag,
  cook: CookingPot,
};

export function TopicIcon({ topic }: { topic: Topic }) {
  return <IconTile Icon={TOPIC_ICONS[topic]} tone={useColors().topic[topic]} />;
}
