import type {EntrySnapshot} from '@hitherto/domain/teams/sharedEntry';

export function createTestSnapshot(overrides: Partial<EntrySnapshot> = {}): EntrySnapshot {
  return {
    title: 'A well',
    kind: 'vision',
    body: 'Children were drawing water.',
    scriptureRefs: [{book: 'Isa', chapter: 12, verseStart: 3, verseEnd: null, source: 'manual'}],
    occurredAt: '2026-11-02',
    status: 'needs_prayer',
    tags: ['water'],
    ...overrides,
  };
}
