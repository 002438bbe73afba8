export function EntryClips(_props: {entryId: string}): null {
  return null;
}
