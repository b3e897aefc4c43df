import {createHash} from 'node:crypto';

// The Park-Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** A reproducible sequence of random numbers. */
export class Random {
  private state: number;

  constructor(seed: string) {
    const hash = createHash('sha256').update(seed).digest().readUInt32BE();
    this.state = (hash % (MODULUS - 1)) + 1;
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.nextInteger(0, items.length - 1)];
  }

  private nextFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
