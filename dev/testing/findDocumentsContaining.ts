import {z} from 'zod';
import {DEV_PROJECT_ID} from '../emulatorSettings';

const resultsSchema = z.array(z.object({document: z.looseObject({name: z.string()}).optional()}));

/** Returns the path of every document in the emulator whose path or fields contain `text`. */
export async function findDocumentsContaining(text: string): Promise<string[]> {
  const root = `projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
  // The SDKs cannot query all collections at once; the REST API can.
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: {Authorization: 'Bearer owner', 'Content-Type': 'application/json'},
      body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
    },
  );
  return resultsSchema
    .parse(await response.json())
    .flatMap(({document}) => document ?? [])
    .filter((document) => JSON.stringify(document).includes(text))
    .map(({name}) => name.slice(root.length + 1));
}
