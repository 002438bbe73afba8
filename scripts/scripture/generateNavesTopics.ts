import {parseScriptureRef} from '@hitherto/domain/scripture/parseScriptureRef';
import {getPassageId} from '@hitherto/domain/scripture/passages';
import {writeFileSync} from 'node:fs';
import {runScript} from '../processes';
import {NAVES_TOPICS_PATH} from './dataPaths';
import {readSwordModule, type SwordRecord} from './swordModule';

/** Returns the text before the first reference of a section or list item. */
function extractHeading(markup: string): string {
  const [heading = ''] = markup.split('<');
  return heading
    .replace(/^\s*(?:→|\d+\.)/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Drops references that span chapters or name a verse that the World English Bible lacks. */
function extractPassageIds(markup: string): string[] {
  return [...markup.matchAll(/osisRef="([^"]+)"/g)].flatMap(([, osisRef = '']) => {
    const result = parseScriptureRef(osisRef.replace(/-\w+\./, '-'));
    return result.status === 'valid' ? [getPassageId(result.passage)] : [];
  });
}

function createTopicRows({key: topic, markup}: SwordRecord): string[] {
  return markup.split('<lb/>').flatMap((section) =>
    section.split('<item>').flatMap((item, itemIndex) => {
      const passageIds = extractPassageIds(item);
      const headings = itemIndex === 0 ? [section] : [section, item];
      const subtopic = headings.map(extractHeading).filter(Boolean).join(': ');
      return passageIds.length > 0 ? [[topic, subtopic, passageIds.join(' ')].join('\t')] : [];
    }),
  );
}

runScript(async () => {
  const rows = readSwordModule('Nave').flatMap(createTopicRows);
  writeFileSync(NAVES_TOPICS_PATH, `${rows.join('\n')}\n`);
  console.log(`Wrote ${rows.length} subtopics to ${NAVES_TOPICS_PATH}.`);
  return 0;
});
