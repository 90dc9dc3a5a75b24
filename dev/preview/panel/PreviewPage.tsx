import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useRef, useState, type ReactElement } from 'react';

import { DeviceEventCard } from './DeviceEventCard';
import { DeviceSection } from './DeviceSection';
import { FaultsSection } from './FaultsSection';
import { InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { PhoneFrame } from './PhoneFrame';
import { useDeviceSettings } from './useDeviceSettings';

const queryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: 1000, retry: false, networkMode: 'always' } },
});

export function PreviewPage({ apiUrl }: { apiUrl: string }): ReactElement {
  useFonts({ PanelRegular: Outfit_400Regular, PanelSemiBold: Outfit_600SemiBold });
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launchCount, setLaunchCount] = useState(0);
  const [settings, updateSettings] = useDeviceSettings();

  function eraseDevice(): void {
    localStorage.clear();
    window.location.assign('/');
  }

  return (
    <QueryClientProvider client={queryClient}>
      <link rel="stylesheet" href="/panel.css" precedence="default" />
      <div className="preview-page">
        <PhoneFrame key={launchCount} ref={frameRef} isAirplaneMode={settings.isAirplaneMode} />
        <aside className="panel" aria-label="Control panel">
          <header className="panel-header">
            <div>
              <h1>FieldTeller preview</h1>
              <p className="panel-hint">This panel stands in for the phone and the mailbox.</p>
            </div>
            <a className="panel-button" href={`${apiUrl}/admin`} target="_blank" rel="noreferrer">
              Back office ↗
            </a>
          </header>
          <div className="panel-columns">
            <div className="panel-column">
              <InboxSection apiUrl={apiUrl} />
              <LoginsSection />
            </div>
            <div className="panel-column">
              <DeviceEventCard />
              <DeviceSection
                settings={settings}
                onChange={updateSettings}
                onRestart={() => setLaunchCount(launchCount + 1)}
                onRunBackgroundTask={() =>
                  frameRef.current?.contentWindow?.previewDevice?.fakes.backgroundTask.runTask()
                }
                onErase={eraseDevice}
              />
              <FaultsSection apiUrl={apiUrl} />
            </div>
          </div>
        </aside>
      </div>
    </QueryClientProvider>
  );
}
