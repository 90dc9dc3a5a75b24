export const PIN_LENGTH = 6;
export const MAX_PIN_FAILURE_COUNT = 5;

export const PIN_RULE_MESSAGES = {
  pin_repeated_digit: 'Your PIN can’t be the same digit repeated.',
  pin_sequence: 'Your PIN can’t be a simple sequence like 123456.',
};

const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`);
/** Repeated, so that a run that wraps past 9 is a substring too. */
const SEQUENCES = ['0123456789'.repeat(2), '9876543210'.repeat(2)];

/** Returns the user's words for why `pin` cannot be chosen, or null when it can. */
export function getPinRuleError(pin: string): string | null {
  if (!PIN_PATTERN.test(pin)) return `Your PIN must be ${PIN_LENGTH} digits.`;
  if (new Set(pin).size === 1) return PIN_RULE_MESSAGES.pin_repeated_digit;
  if (SEQUENCES.some((sequence) => sequence.includes(pin))) return PIN_RULE_MESSAGES.pin_sequence;
  return null;
}
