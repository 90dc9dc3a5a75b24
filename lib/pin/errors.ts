export class WrongPinError extends Error {
  override readonly name = 'WrongPinError';

  constructor(readonly attemptsLeft: number) {
    super(`PIN verification failed with attemptsLeft=${attemptsLeft}`);
  }
}
