import type { Random } from './Random';

export type FaultProbabilities<Fault extends string> = Record<Fault, number>;

/** Decides which faults occur, and counts them for the report. */
export class FaultInjector {
  isEnabled = true;
  readonly counts = new Map<string, number>();

  /** Returns at most one fault. The probabilities must sum to less than 1. */
  drawFault<Fault extends string>(random: Random, probabilities: FaultProbabilities<Fault>): Fault | null {
    if (!this.isEnabled) return null;
    let remainder = random.getFraction();
    for (const [fault, probability] of Object.entries<number>(probabilities)) {
      remainder -= probability;
      if (remainder < 0) {
        this.countFault(fault);
        return fault as Fault;
      }
    }
    return null;
  }

  countFault(fault: string): void {
    this.counts.set(fault, (this.counts.get(fault) ?? 0) + 1);
  }
}
