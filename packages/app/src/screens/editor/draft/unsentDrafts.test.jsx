import { waitFor } from '@testing-library/react-native';

import { synchronizeDraft } from './draftSync';
import { useUploadUnsentDrafts } from './useUploadUnsentDrafts';
import { storeLocalDraft } from '../../../../testing/localDrafts';
import { errorReply, mockApi } from '../../../../testing/mockApi';
import { renderScreen } from '../../../../testing/renderScreen';
import { deleteLocalDrafts, listLocalDrafts } from '../../../store/drafts';
import { useSession } from '../../../store/session';

const Uploader = () => {
  useUploadUnsentDrafts();
  return null;
};

beforeEach(() => deleteLocalDrafts());

test('a queued upload is not sent under the next account', async () => {
  useSession.setState({ token: 'first-token' });
  const store = await storeLocalDraft('first', 'new', { prompt: 'Private' });
  const api = mockApi({});

  const upload = synchronizeDraft(store, 'new');
  useSession.setState({ token: 'second-token' });

  await expect(upload).rejects.toMatchObject({ code: 'session_ended' });
  expect(api.history.get).toEqual([]);
});

test("a deleted bot's draft is removed from the device", async () => {
  await storeLocalDraft('owner', 'bot-1', { prompt: 'Typed offline' });

  renderScreen(Uploader, {
    replies: {
      'GET /me': { id: 'owner' },
      'GET /drafts/bot-1': errorReply(404, 'Gone.', { code: 'not_found' })
    }
  });

  await waitFor(async () => expect(await listLocalDrafts()).toEqual([]));
});
