import {parseScriptureRef, type ParseResult} from '@hitherto/domain/scripture/parseScriptureRef';
import {useState} from 'react';
import {useDebounce} from 'use-debounce';

/** "John 3:18-2" is an error, but not while it is on its way to "John 3:18-21". */
const ERROR_DELAY_MS = 700;

export interface TypedReference {
  text: string;
  setText: (text: string) => void;
  result: ParseResult;
  errorMessage: string | undefined;
  /** Shows at once why the text is not a reference. */
  revealError: () => void;
}

export function useTypedReference(): TypedReference {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const [settledText] = useDebounce(text, ERROR_DELAY_MS);
  const result = parseScriptureRef(text);

  function getErrorMessage(): string | undefined {
    const isSubmitted = text === submittedText;
    if (result.status === 'invalid' && (isSubmitted || text === settledText)) return result.message;
    if (result.status === 'incomplete' && isSubmitted)
      return 'Type a book and a chapter, like Psalm 23 or John 3:16.';
    return undefined;
  }

  return {
    text,
    setText,
    result,
    errorMessage: getErrorMessage(),
    revealError: () => setSubmittedText(text),
  };
}
