import type {ImportPlan} from '@hitherto/domain/backup/importPlan';
import type {ComponentProps, ReactElement} from 'react';
import {InfoCard} from '@/components/ui/InfoCard';

const INSTRUCTIONS: Record<ImportPlan['format'], ComponentProps<typeof InfoCard>[]> = {
  backup: [
    {
      icon: 'folder-open',
      title: 'Find your backup',
      message:
        'Its name starts with “hitherto-backup”. A JSON export works too, without photos or recordings.',
    },
    {
      icon: 'git-merge',
      title: 'Nothing here is lost',
      message:
        'The backup joins your journal. Where both have the same entry, the latest edit wins, and entry text that it replaces is kept as a follow-up.',
    },
  ],
  dayOne: [
    {
      icon: 'share',
      title: 'Export from Day One',
      message:
        'In Day One’s settings, open Import/Export and export as JSON, with media. Save the ZIP file on this phone.',
    },
    {
      icon: 'calendar',
      title: 'Your years come with you',
      message:
        'Entries keep their dates, tags, photos and recordings. Places, weather, videos and PDFs stay behind. You’ll see what the file holds before anything is added.',
    },
  ],
};

export function ImportInstructions({format}: {format: ImportPlan['format']}): ReactElement {
  return (
    <>
      {INSTRUCTIONS[format].map((card) => (
        <InfoCard key={card.title} {...card} />
      ))}
    </>
  );
}
