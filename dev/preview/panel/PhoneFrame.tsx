import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement, Ref } from 'react';

interface PhoneFrameProps {
  ref: Ref<HTMLIFrameElement>;
  isAirplaneMode: boolean;
}

export function PhoneFrame({ ref, isAirplaneMode }: PhoneFrameProps): ReactElement {
  return (
    <main className="phone">
      <div className="phone-status-bar" aria-hidden>
        <span>9:41</span>
        <span className="phone-camera" />
        <span className="phone-indicators">
          <Ionicons name={isAirplaneMode ? 'airplane' : 'cellular'} size={16} />
          <Ionicons name="battery-full" size={20} />
        </span>
      </div>
      <iframe ref={ref} title="FieldTeller" src={window.location.pathname + window.location.search} />
      <div className="phone-home-bar" />
    </main>
  );
}
