import {getBookName} from '@hitherto/domain/scripture/bookNames';
import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Column, Row} from '@/components/ui/Layout';
import {QueryContent} from '@/components/ui/QueryContent';
import {Section} from '@/components/ui/Section';
import {TextField} from '@/components/ui/TextField';
import {EditorScriptureBadges} from '../EditorScriptureBadges';
import {useAttachedRefs} from '../useAttachedRefs';
import {usePassageVerses} from '../usePassageVerses';
import {TranslationCredit, VerseRow} from '../VerseRow';
import {BookChips} from './BookChips';
import type {TypedReference} from './useTypedReference';

function PassagePreview({passage}: {passage: Passage}): ReactElement {
  const query = usePassageVerses(passage);
  return (
    <Column gap="none">
      <AppText role="heading" variant="label" color="scripture">
        {formatScriptureRef(passage)}
      </AppText>
      <QueryContent query={query}>
        {(verses) => verses.map((verse) => <VerseRow key={verse.verse} {...verse} />)}
      </QueryContent>
      <TranslationCredit />
    </Column>
  );
}

function EmptyFieldContent(): ReactElement {
  const {scriptureRefs} = useAttachedRefs();
  return (
    <>
      <AppText variant="detail" color="textSecondary">
        A verse, a range or a whole chapter: Jn&nbsp;3:16, Romans&nbsp;8:28–30 or Psalm&nbsp;23.
      </AppText>
      {scriptureRefs.length > 0 && (
        <Section title="On this entry">
          <Row isWrapping style={{rowGap: 0}}>
            <EditorScriptureBadges />
          </Row>
        </Section>
      )}
    </>
  );
}

interface TypeTabProps {
  reference: TypedReference;
  onSubmit: () => void;
}

export function TypeTab({reference, onSubmit}: TypeTabProps): ReactElement {
  const {text, setText, result, errorMessage} = reference;
  const isBlank = text.trim() === '';
  return (
    <>
      <TextField
        label="Reference"
        placeholder="Book, chapter and verse"
        value={text}
        onChangeText={setText}
        errorMessage={errorMessage}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
      />
      {isBlank && <EmptyFieldContent />}
      {!isBlank && result.status === 'incomplete' && (
        <BookChips books={result.books} onSelect={(book) => setText(`${getBookName(book)} `)} />
      )}
      {result.status === 'valid' && <PassagePreview passage={result.passage} />}
    </>
  );
}
