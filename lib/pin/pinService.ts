import { Mutex } from 'async-mutex';

import type { Adapters } from '@/lib/adapters';
import * as authApi from '@/lib/api/auth';
import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode, isConnectionError, RequestError } from '@/lib/api/errors';
import type { Enrolment } from '@/lib/api/types';
import { DeviceError, ignoreError } from '@/lib/errors';
import {
  createDeviceEnrolment,
  type DeviceEnrolment,
  isEnrolmentCurrent,
  isPinCorrect,
  readEnrolment,
  writeEnrolment,
} from '@/lib/pin/enrolment';
import { WrongPinError } from '@/lib/pin/errors';
import { createFailureCounter } from '@/lib/pin/failureCounter';
import { MAX_PIN_FAILURE_COUNT } from '@/lib/pin/rules';
import type { SessionService } from '@/lib/session/sessionService';
import { createStore } from '@/lib/store';

export type PinService = ReturnType<typeof createPinService>;

export function createPinService(
  { keychain, storage, crypto }: Pick<Adapters, 'keychain' | 'storage' | 'crypto'>,
  api: ApiClient,
  session: SessionService,
) {
  const enrolment = createStore<DeviceEnrolment | null>(null);
  const counter = createFailureCounter(storage, api, session);
  const attemptMutex = new Mutex();

  session.registerScope({
    async load({ sessionId, agent }) {
      await counter.load(sessionId);
      enrolment.setState(await readEnrolment(keychain, agent.id).catch(() => null));
    },
    clear: () => enrolment.setState(null),
  });

  function findCurrentEnrolment(): DeviceEnrolment | null {
    const stored = enrolment.getState();
    return isEnrolmentCurrent(stored, session.getActiveSession().agent) ? stored : null;
  }

  /** If the keychain write fails, the enrolment lasts until sign-out and the device then enrols again. */
  async function saveEnrolment(response: Enrolment, pin: string): Promise<void> {
    const { agent } = session.getActiveSession();
    const deviceEnrolment = createDeviceEnrolment(crypto, response, pin);
    enrolment.setState(deviceEnrolment);
    await Promise.all([
      session.updateProfile({ ...agent, hasPin: true, pinVersion: response.pinVersion }),
      writeEnrolment(keychain, agent.id, deviceEnrolment).catch(ignoreError),
    ]);
  }

  async function enforceLock(): Promise<void> {
    if (counter.getCount() >= MAX_PIN_FAILURE_COUNT) await session.signOut('pinLocked');
  }

  async function recordFailure(failureCount: number, checkedBy: 'device' | 'server'): Promise<WrongPinError> {
    await counter.finishAttempt(failureCount, checkedBy);
    await enforceLock();
    return new WrongPinError(MAX_PIN_FAILURE_COUNT - failureCount);
  }

  /** Rejects an attempt that waited for its turn past the end of its session. */
  function runAttempt<Result>(attempt: () => Promise<Result>): Promise<Result> {
    const sessionId = session.getSessionId();
    return attemptMutex.runExclusive(() => {
      if (sessionId === null || sessionId !== session.getSessionId()) throw new RequestError('signedOut');
      return attempt();
    });
  }

  async function checkOnDevice(deviceEnrolment: DeviceEnrolment, pin: string): Promise<void> {
    try {
      await runAttempt(async () => {
        await counter.beginAttempt();
        if (!isPinCorrect(deviceEnrolment, pin)) throw await recordFailure(counter.getCount() + 1, 'device');
        await counter.finishAttempt(0, 'device');
      });
    } finally {
      counter.report().catch(ignoreError);
    }
  }

  function checkOnServer<Result>(sendPin: () => Promise<Result>): Promise<Result> {
    return runAttempt(async () => {
      await counter.report();
      await counter.beginAttempt();
      try {
        const result = await sendPin();
        await counter.finishAttempt(0, 'server');
        return result;
      } catch (error) {
        if (hasErrorCode(error, 'pin_locked')) throw await recordFailure(MAX_PIN_FAILURE_COUNT, 'server');
        if (hasErrorCode(error, 'wrong_pin')) {
          const serverCount = MAX_PIN_FAILURE_COUNT - (error.body?.attemptsLeft ?? MAX_PIN_FAILURE_COUNT);
          throw await recordFailure(Math.max(serverCount, counter.getCount() + 1), 'server');
        }
        // Any other error reveals nothing about the PIN, so it uses no attempt.
        await counter.finishAttempt(counter.getCount(), 'server');
        throw error;
      }
    });
  }

  /** Resolves to a single-use PIN proof, and enrols the device if it is not enrolled. */
  async function verifyOnline(pin: string): Promise<string> {
    const enrol = findCurrentEnrolment() === null;
    const response = await checkOnServer(() => authApi.verifyPin(api, { pin, enrol }));
    if (response.enrolment) await saveEnrolment(response.enrolment, pin);
    return response.pinProof;
  }

  /** Resolves to the enrolment that signs the collection. An enrolled device never waits for the network. */
  async function approveCollection(pin: string): Promise<Enrolment> {
    const current = findCurrentEnrolment();
    if (current) {
      await checkOnDevice(current, pin);
      return current;
    }
    await verifyOnline(pin).catch((error: unknown) => {
      throw isConnectionError(error) ? new DeviceError('notEnrolled', { cause: error }) : error;
    });
    const created = findCurrentEnrolment();
    if (!created) throw new DeviceError('notEnrolled');
    return created;
  }

  /** After a failure the server may hold a PIN that the device does not know of; the profile tells. */
  function refreshProfileAndRethrow(error: unknown): never {
    authApi.getProfile(api).then(session.updateProfile, ignoreError);
    throw error;
  }

  return {
    enrolment,
    verifyOnline,
    approveCollection,
    enforceLock,
    reportFailures: counter.report,

    async setUp(pin: string): Promise<void> {
      const response = await checkOnServer(() => authApi.setUpPin(api, pin)).catch(refreshProfileAndRethrow);
      await saveEnrolment(response, pin);
    },

    async change(pins: { currentPin: string; newPin: string }): Promise<void> {
      const response = await checkOnServer(() => authApi.changePin(api, pins)).catch(
        refreshProfileAndRethrow,
      );
      await saveEnrolment(response, pins.newPin);
    },
  };
}
