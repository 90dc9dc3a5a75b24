import { useEffect, useRef } from 'react';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PinPad } from '@/components/ui/PinPad';
import { useServices } from '@/context/ServicesContext';

interface DeviceMode {
  mode: 'device';
  /** Checks `pin` and signs the collection in one operation; rejects with `WrongPinError`. */
  onPinEntered(pin: string): Promise<unknown>;
}

interface OnlineMode {
  mode: 'online';
  onApproved(pinProof: string): Promise<unknown> | void;
}

type PinApprovalProps = (DeviceMode | OnlineMode) & {
  /** Completes "Enter your PIN", such as "to collect KES 20.00 from Grace". */
  purpose: string;
  /** A substring of `purpose` to set in semibold. */
  emphasis?: string;
};

/** The PIN step of every flow. The keypad is locked until the callback settles, and shows its rejection. */
export function PinApproval(props: PinApprovalProps) {
  const services = useServices();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function approveWithPin(pin: string): Promise<void> {
    if (props.mode === 'device') {
      await props.onPinEntered(pin);
      return;
    }
    const pinProof = await services.pin.verifyOnline(pin);
    // Going back while the server checks the PIN cancels the approval.
    if (isMountedRef.current) await props.onApproved(pinProof);
  }

  return (
    <>
      {props.mode === 'online' ? <OfflineBanner message="Reconnect to approve this." /> : null}
      <PinPad
        title="Enter your PIN"
        subtitle={props.purpose}
        emphasis={props.emphasis}
        onComplete={approveWithPin}
      />
    </>
  );
}
