import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEditorServer } from './editorFixtures';
import { renderScreen } from './renderScreen';
import { invalidateChanges } from '../src/api/invalidation';
import { EditorScreen } from '../src/screens/editor/EditorScreen';

/** Renders the editor on `createEditorServer(options)` and waits until its draft has loaded. */
export const renderEditor = async ({ replies, tab, ...options } = {}) => {
  const server = createEditorServer(options);
  const harness = renderScreen(EditorScreen, {
    params: { ...server.params, tab },
    replies: { ...server.replies, ...replies }
  });
  await screen.findByRole('button', { name: 'Save' }, { timeout: 20000 });
  const publishDraftChange = () =>
    act(() => invalidateChanges(harness.queryClient, [{ resource: 'draft' }]));
  await publishDraftChange();
  return { ...harness, draft: server.draft, publishDraftChange };
};

// The input is hidden while another tab is selected.
export const getPromptInput = () =>
  screen.getByPlaceholderText(/^Tell the model/, {
    includeHiddenElements: true
  });

export const typePrompt = text => fireEvent.changeText(getPromptInput(), text);

export const pressButton = async name => {
  fireEvent.press(await screen.findByRole('button', { name }));
};
