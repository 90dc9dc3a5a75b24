import { useEffect, useState, type ReactElement } from 'react';

import { subscribeToDeviceEvents, type DeviceEvent } from '../device/deviceEvents';
import { Section } from './Section';

const TITLES: Record<DeviceEvent['type'], string> = {
  share: 'Share sheet',
  openSettings: 'Phone settings',
  callPhone: 'Phone call',
};

export function DeviceEventCard(): ReactElement | null {
  const [event, setEvent] = useState<DeviceEvent | null>(null);
  useEffect(() => subscribeToDeviceEvents(setEvent), []);
  if (!event) return null;

  return (
    <Section title={TITLES[event.type]}>
      {event.type === 'share' && (
        <img className="panel-shared-image" src={event.uri} alt={event.dialogTitle} />
      )}
      {event.type === 'openSettings' && <p>The app opened Settings. Change the permission below.</p>}
      {event.type === 'callPhone' && <p>The app dialled {event.phoneNumber}.</p>}
      <div className="panel-buttons">
        {event.type === 'share' && (
          <a className="panel-button" href={event.uri} download="receipt.png">
            Download
          </a>
        )}
        <button className="panel-button" onClick={() => setEvent(null)}>
          Close
        </button>
      </div>
    </Section>
  );
}
