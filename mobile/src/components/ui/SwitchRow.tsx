import { spacing } from '@buriti/contracts/tokens';
import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, description, icon, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      description={description}
      icon={icon}
      right={<Switch {...switchProps} aria-label={title} accessibilityLabel={title} hitSlop={spacing.md} />}
    />
  );
}
