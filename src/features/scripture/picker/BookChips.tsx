import {getBookName} from '@hitherto/domain/scripture/bookNames';
import type {ReactElement} from 'react';
import {Chip} from '@/components/ui/Chip';
import {Row} from '@/components/ui/Layout';

interface BookChipsProps {
  books: string[];
  onSelect: (book: string) => void;
}

export function BookChips({books, onSelect}: BookChipsProps): ReactElement {
  return (
    <Row isWrapping>
      {books.map((book) => (
        <Chip key={book} text={getBookName(book)} onPress={() => onSelect(book)} />
      ))}
    </Row>
  );
}
