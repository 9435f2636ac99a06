import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Column } from '../Stack';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Called after the menu has closed. */
  onSelect: () => void;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

export function MenuDialog({
  title,
  items,
  onClose,
}: MenuOptions & { onClose: (item?: MenuItem) => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            titleColor={item.isDestructive ? 'danger' : 'text'}
            leading={<Icon icon={item.icon} color={item.isDestructive ? 'danger' : 'accent'} />}
            onPress={() => onClose(item)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
