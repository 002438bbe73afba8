import type {ReactElement} from 'react';
import type {IconName} from './Icon';
import {Column} from './Layout';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuItem {
  label: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** Closes, then runs the chosen item. */
export function MenuSheet({title, items, onClose}: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {items.map(({label, subtitle, icon, isDestructive, onPress}) => (
          <ListRow
            key={label}
            title={label}
            subtitle={subtitle}
            icon={icon}
            color={isDestructive ? 'error' : 'primary'}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
