import { fireEvent, screen } from '@testing-library/react-native';

import { NextPageStatus } from '.';
import { renderScreen } from '../../testing/renderScreen';

test('an idle list with more rows loads them on request', async () => {
  const loadMore = jest.fn();
  await renderScreen(() => (
    <NextPageStatus pagedList={{ hasMore: true, loadMore }} />
  ));

  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(loadMore).toHaveBeenCalledTimes(1);
});
