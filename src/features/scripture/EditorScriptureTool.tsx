import {type ReactElement, useState} from 'react';
import {ToolButton} from '@/features/editor/EditorToolbar';
import {ScripturePicker} from './picker/ScripturePicker';

export function EditorScriptureTool(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton label="Scripture" icon="book-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <ScripturePicker onClose={() => setIsOpen(false)} />}
    </>
  );
}
