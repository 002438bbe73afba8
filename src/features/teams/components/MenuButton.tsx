import {type ReactElement, useState} from 'react';
import {IconButton} from '@/components/ui/IconButton';
import {type MenuItem, MenuSheet} from '@/components/ui/MenuSheet';
import type {ColorName} from '@/styles/colors';
import {type ConfirmedTask, TaskDialog} from './TaskDialog';

export interface MenuAction extends Omit<MenuItem, 'onPress'> {
  /** The sheet or dialog that follows the menu. */
  renderOverlay: (onClose: () => void) => ReactElement;
}

export function createConfirmedAction(label: string, task: ConfirmedTask): MenuAction {
  return {
    label,
    icon: task.icon,
    isDestructive: task.isDestructive,
    renderOverlay: (onClose) => <TaskDialog {...task} onClose={onClose} />,
  };
}

interface MenuButtonProps {
  label: string;
  title: string;
  actions: MenuAction[];
  color?: ColorName;
}

export function MenuButton({label, title, actions, color}: MenuButtonProps): ReactElement | null {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [selectedAction, setSelectedAction] = useState<MenuAction | null>(null);
  if (actions.length === 0) return null;

  return (
    <>
      <IconButton
        label={label}
        icon="ellipsis-horizontal"
        color={color}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={actions.map((action) => ({...action, onPress: () => setSelectedAction(action)}))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {selectedAction?.renderOverlay(() => setSelectedAction(null))}
    </>
  );
}
