import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {parseScriptureRef} from '@hitherto/domain/scripture/parseScriptureRef';
import type {Passage} from '@hitherto/domain/scripture/scriptureRef';
import {setStringAsync} from 'expo-clipboard';
import {useLocalSearchParams} from 'expo-router';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {QueryContent} from '@/components/ui/QueryContent';
import {Screen} from '@/components/ui/Screen';
import {HeaderButton, ScreenHeader} from '@/components/ui/ScreenHeader';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {showToast} from '@/context/toast';
import {useAction} from '@/context/useAction';
import {EntryList} from '@/features/entries/EntryList';
import {contentColumn, spacing} from '@/styles/tokens';
import {ChapterReader} from './ChapterReader';
import {usePassageEntryIds} from './usePassageEntryIds';
import {joinVerseTexts, usePassageVerses} from './usePassageVerses';

function CopyButton({passage}: {passage: Passage}): ReactElement | null {
  const {data: verses} = usePassageVerses(passage);
  const copyText = useAction(async (text: string) => {
    await setStringAsync(`${text}\n${formatScriptureRef(passage)} (WEB)`);
    showToast({message: 'Passage copied'});
  }, 'That didn’t copy. Please try again.');

  if (!verses) return null;
  return (
    <HeaderButton
      label="Copy passage"
      icon="copy-outline"
      onPress={() => copyText.run(joinVerseTexts(verses))}
    />
  );
}

function PassageDetail({
  passage,
  fromEntryId,
}: {
  passage: Passage;
  fromEntryId?: string;
}): ReactElement {
  const [tab, setTab] = useState<'chapter' | 'entries'>('chapter');
  const entryIdsQuery = usePassageEntryIds(passage, fromEntryId);
  const entryCount = entryIdsQuery.data?.length ?? 0;
  const reference = formatScriptureRef(passage);
  const entriesLabel = fromEntryId ? 'Other entries' : 'Your entries';

  const emptyState = (
    <EmptyState
      icon="book"
      title={fromEntryId ? 'No other entries yet' : 'No entries yet'}
      message={`Whenever you attach ${reference} to an entry, you’ll find it here.`}
    >
      <Button label="Read the chapter" variant="outline" onPress={() => setTab('chapter')} />
    </EmptyState>
  );

  return (
    <Screen>
      <ScreenHeader
        navigation="back"
        title={reference}
        isCompact
        actions={<CopyButton passage={passage} />}
      />
      <View style={[contentColumn, {paddingVertical: spacing.md}]}>
        <SegmentedControl
          segments={[
            {value: 'chapter', label: 'Chapter'},
            {
              value: 'entries',
              label: entryCount > 0 ? `${entriesLabel} · ${entryCount}` : entriesLabel,
            },
          ]}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      {tab === 'chapter' ? (
        <ChapterReader passage={passage} />
      ) : (
        <QueryContent query={entryIdsQuery}>
          {(entryIds) => <EntryList filter={{entryIds}} emptyState={emptyState} />}
        </QueryContent>
      )}
    </Screen>
  );
}

export function PassageScreen(): ReactElement {
  const {passageId, fromEntryId} = useLocalSearchParams<{
    passageId: string;
    fromEntryId?: string;
  }>();
  const result = parseScriptureRef(passageId);
  if (result.status !== 'valid') return <NotFoundScreen />;
  return <PassageDetail passage={result.passage} fromEntryId={fromEntryId} />;
}
