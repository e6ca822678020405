import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

/** Seeded chance. */
export function createDice(seed) {
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump();
  const between = (least, most) =>
    unsafeUniformIntDistribution(least, most, generator);
  const random = () => between(0, 2 ** 30 - 1) / 2 ** 30;
  return {
    between,
    random,
    chance: odds => random() < odds,
    pick: list => list[between(0, list.length - 1)],
    /** A key of `weights`, each as likely as its value. */
    weighted(weights) {
      const entries = Object.entries(weights);
      let left =
        random() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)[0];
    },
  };
}
