import { shareAsync } from 'expo-sharing';

import type { SharingAdapter } from '@/lib/adapters';

export const sharing: SharingAdapter = {
  sharePng: (uri, dialogTitle) => shareAsync(uri, { dialogTitle, mimeType: 'image/png', UTI: 'public.png' }),
};
