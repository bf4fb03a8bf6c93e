import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ selected, ...rowProps }: RadioRowProps) {
  const indicator = selected ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name="ellipse-outline" size={24} color="inputBorder" />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={selected} right={indicator} />;
}
