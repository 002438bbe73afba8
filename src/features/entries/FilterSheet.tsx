import {createMatchFinder} from '@hitherto/domain/search/searchTerms';
import {type ReactElement, useState} from 'react';
import {AppText} from '@/components/ui/AppText';
import {type Option, OptionList} from '@/components/ui/OptionSheet';
import {Sheet} from '@/components/ui/Sheet';
import {TextField} from '@/components/ui/TextField';

/** A sheet mounts all of its rows, so a longer list is cut to this count and gets a search field. */
const MAX_VISIBLE_OPTION_COUNT = 30;

export interface FilterSheetProps<Value> {
  name: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  onClose: () => void;
}

function findOptions<Value>(options: Option<Value>[], queryText: string): Option<Value>[] {
  if (queryText.trim() === '') return options;
  const findMatches = createMatchFinder(queryText);
  return options.filter(({label}) => findMatches(label).length > 0);
}

function getHintText(noun: string, optionCount: number, matchCount: number): string | null {
  if (optionCount === 0) return `Add a ${noun} to an entry and it will appear here.`;
  if (matchCount === 0) return `No ${noun} matches that.`;
  const hiddenCount = matchCount - MAX_VISIBLE_OPTION_COUNT;
  return hiddenCount > 0 ? `Type above to find ${hiddenCount.toLocaleString('en-US')} more.` : null;
}

/** Picks one option, or any, and closes. */
export function FilterSheet<Value>({
  name,
  options,
  value,
  onChange,
  onClose,
}: FilterSheetProps<Value>): ReactElement {
  const [queryText, setQueryText] = useState('');
  const noun = name.toLowerCase();
  const isSearchable = options.length > MAX_VISIBLE_OPTION_COUNT;
  const matches = findOptions(options, queryText);
  const hintText = getHintText(noun, options.length, matches.length);

  return (
    <Sheet
      title={name}
      isFullHeight={isSearchable}
      contentKey={queryText}
      onClose={onClose}
      header={
        isSearchable && (
          <TextField
            label={`Find a ${noun}`}
            isLabelHidden
            placeholder={`Find a ${noun}`}
            value={queryText}
            onChangeText={setQueryText}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )
      }
    >
      <OptionList<Value | undefined>
        options={[
          {value: undefined, label: `Any ${noun}`, icon: 'apps', color: 'textSecondary'},
          ...matches.slice(0, MAX_VISIBLE_OPTION_COUNT),
        ]}
        selectedValue={value}
        onSelect={(selectedValue) => {
          onClose();
          onChange(selectedValue);
        }}
      />
      {hintText && <AppText color="textSecondary">{hintText}</AppText>}
    </Sheet>
  );
}
