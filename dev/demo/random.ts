import seedrandom from 'seedrandom';

export function createRandom(seed: number) {
  const getFraction = seedrandom(String(seed));
  const pickInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }
  return { getFraction, pickInteger, pickItem };
}
