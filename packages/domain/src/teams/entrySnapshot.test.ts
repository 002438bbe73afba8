import {createEntrySnapshot, isCopyOutdated} from './entrySnapshot';

const ENTRY = {
  title: 'The river',
  kind: 'dream',
  body: 'It ran under the door.',
  scriptureRefs: [],
  occurredAt: '2026-11-02',
  status: 'needs_prayer',
  tags: ['water'],
  sourceName: 'Grace',
};
const DEFAULT_OPTIONS = {includesTags: false, customBody: ''};

function createCopy(entry, options = {}) {
  const snapshot = createEntrySnapshot(entry, {...DEFAULT_OPTIONS, ...options});
  return {snapshot, hasCustomBody: snapshot.body !== entry.body};
}

test('copies no private field, and no tags by default', () => {
  expect(createCopy(ENTRY).snapshot).toEqual({...ENTRY, tags: [], sourceName: undefined});
});

test.each([{title: 'New'}, {body: ''}, {status: 'fulfilled'}, {occurredAt: '2026-11-03'}])(
  'a copy is outdated after the change %j',
  (change) => {
    expect(isCopyOutdated({...ENTRY, ...change}, createCopy(ENTRY))).toBe(true);
  },
);

test.each([{sourceName: 'Micah'}, {tags: ['river']}])(
  'a copy stays current after the private change %j',
  (change) => {
    expect(isCopyOutdated({...ENTRY, ...change}, createCopy(ENTRY))).toBe(false);
  },
);

test('a copy with tags is outdated after they change', () => {
  const copy = createCopy(ENTRY, {includesTags: true});
  expect(isCopyOutdated({...ENTRY, tags: ['river']}, copy)).toBe(true);
});

test('a voice-only entry shared with a line of text is current', () => {
  const entry = {...ENTRY, body: ''};
  expect(isCopyOutdated(entry, createCopy(entry, {customBody: ' Please pray.\r\n'}))).toBe(false);
});
