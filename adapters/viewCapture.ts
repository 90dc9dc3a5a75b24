import { File, Paths } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureAdapter } from '@/lib/adapters';

import { RECEIPT_DIRECTORY_NAME } from './files';

export const viewCapture: ViewCaptureAdapter = {
  async capturePng(view) {
    // The library's own temporary files lie outside the cache directory that sign-out clears.
    const content = await captureRef(view, { format: 'png', result: 'base64' });
    const file = new File(Paths.cache, RECEIPT_DIRECTORY_NAME, `receipt-${Date.now()}.png`);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding: 'base64' });
    return file.uri;
  },
};
