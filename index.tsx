// Installs Expo's globals, such as fetch and TextDecoder, before any other module reads them.
import 'expo';

import { parseApiUrl } from './adapters/apiUrl';
import { nativeAdapters } from './adapters/nativeAdapters';
import { registerApp } from './registerApp';

registerApp({ apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__), adapters: nativeAdapters });
