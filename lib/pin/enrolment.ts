import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';

import type { CryptoAdapter, KeychainAdapter } from '@/lib/adapters';
import type { Enrolment, Profile } from '@/lib/api/types';

const SALT_BYTE_COUNT = 16;

/** The keychain protects `pinHash`; no work factor would protect six digits. */
export interface DeviceEnrolment extends Enrolment {
  pinSalt: string;
  pinHash: string;
}

const getKeychainKey = (agentId: string): string => `enrolment.${agentId}`;

function hashPin(pin: string, salt: string): string {
  return hex.encode(hmac(sha256, hex.decode(salt), utf8ToBytes(pin)));
}

export function createDeviceEnrolment(
  crypto: CryptoAdapter,
  enrolment: Enrolment,
  pin: string,
): DeviceEnrolment {
  const pinSalt = hex.encode(crypto.getRandomBytes(SALT_BYTE_COUNT));
  return { ...enrolment, pinSalt, pinHash: hashPin(pin, pinSalt) };
}

export function isPinCorrect(enrolment: DeviceEnrolment, pin: string): boolean {
  return hashPin(pin, enrolment.pinSalt) === enrolment.pinHash;
}

export function isEnrolmentCurrent(enrolment: DeviceEnrolment | null, agent: Profile): boolean {
  return agent.hasPin && enrolment?.pinVersion === agent.pinVersion;
}

export async function readEnrolment(
  keychain: KeychainAdapter,
  agentId: string,
): Promise<DeviceEnrolment | null> {
  const json = await keychain.getItem(getKeychainKey(agentId));
  return json === null ? null : (JSON.parse(json) as DeviceEnrolment);
}

export function writeEnrolment(
  keychain: KeychainAdapter,
  agentId: string,
  enrolment: DeviceEnrolment,
): Promise<void> {
  return keychain.setItem(getKeychainKey(agentId), JSON.stringify(enrolment));
}
