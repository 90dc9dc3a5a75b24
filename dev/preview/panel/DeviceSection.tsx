import type { ReactElement } from 'react';

import type { PermissionStatus } from '@/lib/adapters';

import type { DeviceSettings, LocationSignal, PermissionName } from '../device/deviceSettings';
import { Choice } from './Choice';
import { Section } from './Section';

const PERMISSIONS: [PermissionName, string][] = [
  ['camera', 'Camera permission'],
  ['photoLibrary', 'Photos permission'],
  ['location', 'Location permission'],
];
const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Denied for good',
};
const SIGNAL_LABELS: Record<LocationSignal, string> = { fix: 'Good fix', noFix: 'No fix', off: 'Turned off' };

interface DeviceSectionProps {
  settings: DeviceSettings;
  onChange(changes: Partial<DeviceSettings>): void;
  onRestart(): void;
  onRunBackgroundTask(): void;
  onErase(): void;
}

export function DeviceSection(props: DeviceSectionProps): ReactElement {
  const { settings, onChange, onRestart, onRunBackgroundTask, onErase } = props;
  return (
    <Section title="Phone">
      <label className="panel-row">
        Airplane mode
        <input
          type="checkbox"
          role="switch"
          checked={settings.isAirplaneMode}
          onChange={(event) => onChange({ isAirplaneMode: event.target.checked })}
        />
      </label>
      {PERMISSIONS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          value={settings[name]}
          optionLabels={PERMISSION_LABELS}
          onChange={(permission) => onChange({ [name]: permission })}
        />
      ))}
      <Choice
        label="GPS"
        value={settings.locationSignal}
        optionLabels={SIGNAL_LABELS}
        onChange={(locationSignal) => onChange({ locationSignal })}
      />
      <div className="panel-entry panel-buttons">
        <button className="panel-button" onClick={onRestart}>
          Restart app
        </button>
        <button className="panel-button" onClick={onRunBackgroundTask}>
          Run background sync
        </button>
        <button className="panel-button panel-error" onClick={onErase}>
          Erase device
        </button>
      </div>
    </Section>
  );
}
