import { Share } from 'react-native';

/** Resolves to 'shared' after the system's share sheet. The web twin resolves to 'copied'. */
export const shareLink = async url => {
  await Share.share({ message: url });
  return 'shared';
};
