import { createRoot } from 'react-dom/client';

import { registerApp } from '@/registerApp';

import { resolveApiUrl } from './apiUrl';
import { createPreviewAdapters } from './device/createPreviewAdapters';
import { PreviewPage } from './panel/PreviewPage';

const MIN_PANEL_PAGE_WIDTH = 800;

const apiUrl = resolveApiUrl();

// A wide window shows the control panel, and loads this entry point again in a phone-sized frame.
if (window.self === window.top && window.innerWidth >= MIN_PANEL_PAGE_WIDTH) {
  createRoot(document.getElementById('root')!).render(<PreviewPage apiUrl={apiUrl} />);
} else {
  registerApp({ apiUrl, adapters: createPreviewAdapters() });
}
