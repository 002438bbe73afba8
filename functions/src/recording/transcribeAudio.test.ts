import {firestore} from '../lib/firestore';
import {
  callAs,
  createPremiumUser,
  createTestUser,
  expectRefusal,
} from '../lib/testing/callableHelpers';
import {transcribeAudio} from './transcribeAudio';

const REQUEST = {clipId: 'clip', audioBase64: ''};

afterAll(() => firestore.terminate());

test('refuses a free user', async () => {
  await expectRefusal(callAs(await createTestUser(), transcribeAudio, REQUEST), 'premium_required');
});

// The handler runs from the source directory here, where no engine is staged.
test('says that transcription is unavailable without an engine', async () => {
  const call = callAs(await createPremiumUser(), transcribeAudio, REQUEST);
  await expectRefusal(call, 'transcription_unavailable');
});
