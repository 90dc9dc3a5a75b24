import { createHash } from 'node:crypto';

/** A reproducible stream of random choices. Streams with different seeds are independent. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  createStream(name: string): Random {
    return new Random(`${this.seed}/${name}`);
  }

  /** In [0, 1). */
  getFraction(): number {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}#${this.drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** In [min, max]. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('pickItem requires at least one item');
    return item;
  }
}
