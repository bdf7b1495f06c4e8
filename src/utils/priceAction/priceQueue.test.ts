import * as fc from 'fast-check';
import { createFeature } from './feature';
import { dequeueFeature, enqueueFeature, getMinimumKey } from './priceQueue';

test('features leave the queue in order of key', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 20 }), { size: 'medium' }), (keys) => {
      const queue = [];
      for (const key of keys)
        enqueueFeature(queue, key, createFeature('swing', 'up', 0, 2, key, key));
      const dequeuedKeys = keys.map(() => dequeueFeature(queue).topPrice);
      expect(dequeuedKeys).toEqual([...keys].sort((left, right) => left - right));
      expect(getMinimumKey(queue)).toBe(Infinity);
    }),
  );
});
