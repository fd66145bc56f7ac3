export interface Batcher<Item> {
  addItem: (item: Item) => void;
  cancel: () => void;
}

/** Collects items, and passes the distinct ones to `flushItems` once, a delay after the first. */
export function createBatcher<Item>(
  flushItems: (items: Item[]) => void,
  getDelayMs: () => number,
): Batcher<Item> {
  const items = new Set<Item>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushBatch() {
    const batch = [...items];
    items.clear();
    flushItems(batch);
  }

  return {
    addItem(item) {
      if (items.size === 0) {
        timer = setTimeout(flushBatch, getDelayMs());
      }
      items.add(item);
    },
    cancel: () => clearTimeout(timer),
  };
}
