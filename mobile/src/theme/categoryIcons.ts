import type { Category } from '@buriti/contracts/api/offers';
import type { IconName } from '../components/ui/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  consultation: 'medkit-outline',
  lab: 'flask-outline',
  imaging: 'scan-outline',
  procedure: 'bandage-outline',
  surgery: 'pulse-outline',
  telemedicine: 'videocam-outline',
  wellness: 'leaf-outline',
};
