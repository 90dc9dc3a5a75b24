export type DeviceErrorCode = 'storageFailed' | 'notEnrolled' | 'currencyUnknown';

/** The device's own state prevented an operation; nothing was recorded or sent. */
export class DeviceError extends Error {
  override readonly name = 'DeviceError';

  constructor(
    readonly code: DeviceErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Operation failed on the device with code=${code}`, options);
  }
}

/** Rejection handler for best-effort work, whose failure the caller does not depend on. */
export function ignoreError(): void {}
