import { Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied' | 'notShared';

export const shareText = (message: string): Promise<ShareOutcome> =>
  Share.share({ message }).then(
    () => 'offered',
    () => 'notShared',
  );
