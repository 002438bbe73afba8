import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {getPassageId} from '@hitherto/domain/scripture/passages';
import type {ScriptureRef} from '@hitherto/domain/scripture/scriptureRef';
import {router, useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Column, Row} from '@/components/ui/Layout';
import {Quotation} from '@/components/ui/Quotation';
import {SkeletonLine} from '@/components/ui/Skeleton';
import {joinVerseTexts, usePassageVerses} from './usePassageVerses';

const MAX_LINE_COUNT = 8;

function ScriptureCard({scriptureRef}: {scriptureRef: ScriptureRef}): ReactElement {
  // On an entry's own screen, the passage screen leaves that entry out of its list.
  const {entryId} = useLocalSearchParams<{entryId?: string}>();
  const {data: verses = [], isPending, isError} = usePassageVerses(scriptureRef);
  const reference = formatScriptureRef(scriptureRef);
  const text = joinVerseTexts(verses);

  function openPassage(): void {
    router.navigate({
      pathname: '/passages/[passageId]',
      params: {passageId: getPassageId(scriptureRef), fromEntryId: entryId},
    });
  }

  return (
    <Card label={`${reference}. ${text}`} onPress={openPassage}>
      <Row isSpaceBetween>
        <AppText variant="label" color="scripture">
          {reference}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </Row>
      {isPending && <SkeletonLine width="100%" height={50} />}
      {isError && (
        <AppText variant="detail" color="textSecondary">
          The text didn’t load. Tap to try again.
        </AppText>
      )}
      {text !== '' && (
        <Quotation color="scripture" numberOfLines={MAX_LINE_COUNT}>
          {text}
        </Quotation>
      )}
    </Card>
  );
}

export function ScriptureCards({
  scriptureRefs,
}: {
  scriptureRefs: ScriptureRef[];
}): ReactElement | null {
  if (scriptureRefs.length === 0) return null;
  return (
    <Column>
      {scriptureRefs.map((scriptureRef, index) => (
        <ScriptureCard key={index} scriptureRef={scriptureRef} />
      ))}
    </Column>
  );
}
