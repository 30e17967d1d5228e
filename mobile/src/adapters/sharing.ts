import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './types';

/** Keeps only the latest shared file: the receiving app may read it after `shareAsync` resolves. */
function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareView(viewRef) {
    const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(resetShareDirectory(), name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
