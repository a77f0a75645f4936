import { setStringAsync } from 'expo-clipboard';

export const shareLink = async url => {
  await setStringAsync(url);
  return 'copied';
};
