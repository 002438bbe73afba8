import {formatScriptureRef} from '@hitherto/domain/scripture/formatScriptureRef';
import {parseScriptureRef} from '@hitherto/domain/scripture/parseScriptureRef';
import type {SuggestedVerse} from '@hitherto/domain/scripture/suggestionContract';
import type {ReactElement} from 'react';
import {AppText} from '@/components/ui/AppText';
import {Badge} from '@/components/ui/Badge';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Row} from '@/components/ui/Layout';
import {Quotation} from '@/components/ui/Quotation';
import {Touchable} from '@/components/ui/Touchable';
import {useTheme} from '@/context/theme';
import {useAttachedRefs} from '../useAttachedRefs';

/** A tap attaches the verse, and a second tap removes it. */
export function SuggestionCard({
  osisId,
  verseText,
  matchedWords,
}: SuggestedVerse): ReactElement | null {
  const {colors} = useTheme();
  const {hasPassage, attachRef, removePassage} = useAttachedRefs();
  const result = parseScriptureRef(osisId);
  if (result.status !== 'valid') return null;

  const {passage} = result;
  const reference = formatScriptureRef(passage);
  const isAttached = hasPassage(passage);
  const actionColor = isAttached ? 'scripture' : 'primary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isAttached}
      label={`${reference}. ${verseText} Matched: ${matchedWords.join(', ')}`}
      onPress={() =>
        isAttached ? removePassage(passage) : attachRef({...passage, source: 'suggested'})
      }
    >
      <Card style={isAttached && {borderColor: colors.scripture}}>
        <Row isSpaceBetween>
          <AppText variant="label" color="scripture">
            {reference}
          </AppText>
          <Row gap="xs">
            <Icon
              name={isAttached ? 'checkmark-circle' : 'add-circle-outline'}
              color={actionColor}
            />
            <AppText variant="detailStrong" color={actionColor}>
              {isAttached ? 'Attached' : 'Attach'}
            </AppText>
          </Row>
        </Row>
        <Quotation color="scripture">{verseText}</Quotation>
        <Row gap="xs" isWrapping>
          <AppText variant="caption" color="textSecondary">
            Matched
          </AppText>
          {matchedWords.map((word) => (
            <Badge key={word} text={word} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
