import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NotificationBell } from './NotificationBell';
import { NotificationsScreen } from './NotificationsScreen';
import { buildNotification } from '../../../testing/notificationFixtures';
import { renderScreen } from '../../../testing/renderScreen';

const renderList = fields => {
  let isRead = false;
  return renderScreen(NotificationsScreen, {
    replies: {
      'GET /notifications': () => [
        200,
        { items: [buildNotification({ ...fields, isRead })] }
      ],
      'POST /notifications/read': () => {
        isRead = true;
        return [204];
      }
    }
  });
};

test.each([
  [{}, { name: 'DecisionDetail', params: { decisionId: 'decision-1' } }],
  [{ decisionId: null }, { name: 'BotDetail', params: { botId: 'bot-1' } }],
  [
    { event: 'apiWalletExpiring', decisionId: null, botId: null },
    { name: 'ExchangeConnection' }
  ]
])('a notification with %j opens %j', async (fields, expectedRoute) => {
  const { navigations } = renderList(fields);

  fireEvent.press(await screen.findByText('Order filled'));

  expect(navigations).toEqual([expectedRoute]);
});

test('a shown notification is marked as read and keeps its New badge', async () => {
  const { api } = renderList({ id: 'newest' });

  await waitFor(() => expect(api.history.get).toHaveLength(2));

  expect(api.history.post.map(({ data }) => data)).toEqual([
    '{"newestId":"newest"}'
  ]);
  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('the bell announces the unread count', async () => {
  renderScreen(NotificationBell, {
    replies: { 'GET /notifications/unread-count': { unreadCount: 3 } }
  });

  expect(
    await screen.findByRole('button', { name: 'Notifications, 3 unread' })
  ).toBeOnTheScreen();
});
