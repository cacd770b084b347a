import fc from 'fast-check';
import { estimateServerDurationMinutes } from '../../../../test/serverRules';
import { estimateDurationMinutes } from '../../programs';

const anyDesignedItem = fc.record({
  sets: fc.integer({ min: 1, max: 5 }),
  repsTarget: fc.constantFrom('2-4', '8-12', '30s', '60s', '10 min', '60 min'),
  restSec: fc.constantFrom(0, 15, 75, 180),
});

test('the server designs to the duration that the app shows', () => {
  const property = fc.property(fc.array(anyDesignedItem), (items) => {
    expect(estimateServerDurationMinutes(items)).toBe(estimateDurationMinutes(items));
  });

  fc.assert(property, { seed: 1 });
});
