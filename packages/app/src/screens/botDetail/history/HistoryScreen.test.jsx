import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { OwnerHistoryScreen } from './OwnerHistoryScreen';
import {
  buildBotReplies,
  buildPage
} from '../../../../testing/botDetailFixtures';
import { buildDecision, buildHold } from '../../../../testing/decisionFixtures';
import { renderScreen } from '../../../../testing/renderScreen';
import { invalidateChanges } from '../../../api/invalidation';

const BotHistory = () => <OwnerHistoryScreen botId="bot-1" />;

/** `getPage(params)` returns the timeline's page. */
const renderHistory = getPage =>
  renderScreen(BotHistory, {
    replies: buildBotReplies(
      {},
      { 'GET /bots/bot-1/decisions': ({ params }) => [200, getPage(params)] }
    )
  });

const buildEntries = (...summaries) =>
  summaries.map(summary => buildDecision({ id: summary, summary }));

const pressText = async text => fireEvent.press(await screen.findByText(text));

const reachListEnd = () =>
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

test('a filter shows its own entries', async () => {
  renderHistory(({ filter }) => buildPage(buildEntries(`filter ${filter}`)));

  await pressText('Rejected');

  expect(await screen.findByText('filter rejected')).toBeOnTheScreen();
});

test('a run of holds expands to the holds of its time range', async () => {
  const run = buildHold({ holdCount: 11 });
  renderHistory(({ since, until }) =>
    buildPage(
      since === run.holdingSince && until === run.at
        ? [buildHold({ id: 'hold-2', summary: 'Earlier hold' })]
        : [run]
    )
  );

  await pressText('Held · 11 times');

  expect(await screen.findByText('Earlier hold')).toBeOnTheScreen();
});

test('a live update requests only the first page and keeps the older rows', async () => {
  let firstPage = buildEntries('second');
  const { api, queryClient } = renderHistory(({ cursor }) =>
    cursor ? buildPage(buildEntries('first')) : buildPage(firstPage, 'cursor')
  );
  await screen.findByText('second');
  reachListEnd();
  await screen.findByText('first');
  api.resetHistory();
  firstPage = buildEntries('third', 'second');

  await act(() =>
    invalidateChanges(queryClient, [{ resource: 'decision', botId: 'bot-1' }])
  );

  await screen.findByText('third');
  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(api.history.get.map(({ params }) => params.cursor)).toEqual([
    undefined
  ]);
});

test('pulling down shows newer entries', async () => {
  let entries = buildEntries('first');
  renderHistory(() => buildPage(entries));
  await screen.findByText('first');
  entries = buildEntries('second', 'first');

  await act(
    screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh
  );

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('a long timeline mounts only its first rows', async () => {
  const decision = buildDecision();
  renderHistory(() =>
    buildPage(
      Array.from({ length: 2000 }, (_, id) => ({ ...decision, id: String(id) }))
    )
  );

  expect((await screen.findAllByText('Opened long BTC')).length).toBeLessThan(
    30
  );
});

test('a closed trade links to its opening and closing decisions', async () => {
  const { navigations } = renderHistory(() => buildPage([]));
  await pressText('Closed trades');

  fireEvent.press((await screen.findAllByText('Why it opened'))[0]);
  fireEvent.press(screen.getAllByText('Why it closed')[0]);

  expect(navigations.map(({ params }) => params.decisionId)).toEqual([
    'opening-1',
    'closing-1'
  ]);
});
