export const MAX_SCALE = 6;
export const WHOLE = { scale: 1, x: 0, y: 0 };

const within = (value, least, most) => Math.min(most, Math.max(least, value));

/** The view after zooming by `factor` about the frame's middle and dragging, never past the frame's edges. */
export function moveView(view, { factor = 1, dx = 0, dy = 0 }, frame) {
  const scale = within(view.scale * factor, 1, MAX_SCALE);
  const shift = (offset, drag, length) => {
    const slack = (length * (scale - 1)) / 2;
    return within((offset * scale) / view.scale + drag, -slack, slack);
  };
  return { scale, x: shift(view.x, dx, frame.width), y: shift(view.y, dy, frame.height) };
}

/** Where one or two fingers are, and how far apart. */
export function gripOf([first, second = first]) {
  return {
    fingers: first === second ? 1 : 2,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1,
  };
}
