import { renderHook, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileName, useExportOptions } from './useExportOptions';
import { setApiUrl } from '../../api/client';
import { useSession } from '../../store/session';
import { useToast } from '../../store/toast';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: {}
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportFills = () => {
  setApiUrl('http://127.0.0.1:8000');
  useSession.setState({ token: 'token' });
  const { result } = renderHook(() =>
    useExportOptions({ id: 'bot-1', name: 'Trend Rider' })
  );
  result.current.find(({ label }) => label === 'Export fills as CSV').onPress();
};

test.each([
  ['Trend Rider', 'Trend-Rider-fills-2027-03-01.csv'],
  ['../BTC/ETH: "Größe"?', 'BTC-ETH-Größe-fills-2027-03-01.csv'],
  ['🚀', 'fills-2027-03-01.csv']
])('names the file of %s %s', (botName, expected) => {
  expect(createFileName(botName, 'fills', new Date(2027, 2, 1))).toBe(expected);
});

test('downloads with the session token and opens the share sheet', async () => {
  File.downloadFileAsync.mockResolvedValue({ uri: 'file:///cache/fills.csv' });

  exportFills();

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/fills.csv',
      expect.anything()
    )
  );
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    'http://127.0.0.1:8000/bots/bot-1/fills.csv',
    expect.anything(),
    expect.objectContaining({ headers: { Authorization: 'Bearer token' } })
  );
});

test('shows a failed download', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('UnableToDownload'));

  exportFills();

  await waitFor(() =>
    expect(useToast.getState().toast.message).toMatch('could not be downloaded')
  );
});
