import fc from 'fast-check';
import { MAX_SCALE, moveView, WHOLE } from './geometry';

const FRAME = { width: 300, height: 200 };
const drag = fc.integer({ min: -2000, max: 2000 });
const gesture = fc.record({ factor: fc.double({ min: 0.1, max: 10, noNaN: true }), dx: drag, dy: drag });

test('no gestures take the photo out of its frame, and zooming out brings all of it back', () => {
  const staysInFrame = fc.property(fc.array(gesture), (gestures) => {
    const view = gestures.reduce((last, change) => moveView(last, change, FRAME), WHOLE);
    expect(view.scale).toBeLessThanOrEqual(MAX_SCALE);
    expect(Math.abs(view.x)).toBeLessThanOrEqual((FRAME.width * (view.scale - 1)) / 2);
    const { scale, x, y } = moveView(view, { factor: 0.1 }, FRAME);
    expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
  });
  fc.assert(staysInFrame, { seed: 1 });
});

test('zooming keeps the same spot in the middle', () => {
  expect(moveView({ scale: 2, x: 50, y: -20 }, { factor: 2 }, FRAME)).toEqual({ scale: 4, x: 100, y: -40 });
});
