import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {ScreenFooter, ScreenScrollView} from '@/components/ui/Screen';
import type {ImportReport} from './applyImport';
import {CountList} from './CountList';
import {SkippedItemList} from './SkippedItemList';

function getHeadline(report: ImportReport): string {
  const {addedEntryCount, updatedEntryCount, imageCount, clipCount} = report;
  if (addedEntryCount + updatedEntryCount + imageCount + clipCount === 0) {
    return 'Nothing new to add';
  }
  return report.format === 'dayOne' ? 'Your entries are here' : 'Your journal is restored';
}

export function ImportReportStep({report}: {report: ImportReport}): ReactElement {
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="checkmark"
          title={getHeadline(report)}
          message={
            report.skippedItems.length > 0
              ? 'Not everything could come in. See the list below.'
              : undefined
          }
        />
        <CountList
          title="Summary"
          rows={[
            {icon: 'book', count: report.addedEntryCount, nouns: ['entry added', 'entries added']},
            {
              icon: 'git-merge',
              count: report.updatedEntryCount,
              nouns: ['entry updated', 'entries updated'],
            },
            {
              icon: 'chatbubble',
              count: report.replacedBodyCount,
              nouns: ['earlier text kept', 'earlier texts kept'],
              subtitle: 'Look in the entry’s follow-ups.',
            },
            {icon: 'image', count: report.imageCount, nouns: ['photo added', 'photos added']},
            {icon: 'mic', count: report.clipCount, nouns: ['recording added', 'recordings added']},
            {
              icon: 'checkmark-done',
              count: report.unchangedEntryCount,
              nouns: ['entry was already here', 'entries were already here'],
            },
            {
              icon: 'trash-bin',
              count: report.deletedEntryCount,
              nouns: ['entry is in Recently deleted', 'entries are in Recently deleted'],
              subtitle: 'Deleting was the latest change. You can undo it there.',
              onPress: () => router.navigate('/recently-deleted'),
            },
          ]}
        />
        <SkippedItemList title="Didn’t come in" items={report.skippedItems} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Open my journal" onPress={() => router.dismissTo('/')} />
      </ScreenFooter>
    </>
  );
}
