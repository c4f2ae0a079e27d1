import { createSeededRandom } from '../../dev/seededRandom';

export class Random {
  private readonly getRandom: () => number;

  constructor(seed: number) {
    this.getRandom = createSeededRandom(seed);
  }

  getBoolean(probability = 0.5): boolean {
    return this.getRandom() < probability;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getRandom() * (max - min + 1));
  }

  pickElement<const T>(elements: readonly T[]): T {
    return elements[this.getInteger(0, elements.length - 1)]!;
  }
}
