import {createMatchFinder} from '@hitherto/domain/search/searchTerms';
import {Fragment, type ReactElement} from 'react';
import {Text} from 'react-native';
import {useTheme} from '@/context/theme';

/** Goes inside an AppText. `text` must be in NFC. */
export function HighlightedText({
  text,
  queryText,
}: {
  text: string;
  queryText: string;
}): ReactElement {
  const {colors} = useTheme();
  const ranges = createMatchFinder(queryText)(text);
  return (
    <>
      {ranges.map(({start, end}, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={{backgroundColor: colors.accent, color: colors.onAccent}}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
