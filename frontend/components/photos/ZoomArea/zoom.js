import { Animated } from 'react-native';
import { gripOf, moveView, WHOLE } from './geometry';

/** Follows a pinch, a drag and the buttons. A whole photo leaves one finger to the page, for scrolling. */
export function createZoom(onScale) {
  const values = { scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
  let view = WHOLE;
  let frame = { width: 0, height: 0 };
  let grip = null;

  function move(change) {
    view = moveView(view, change, frame);
    Object.entries(view).forEach(([name, value]) => values[name].setValue(value));
  }

  function follow({ nativeEvent: { touches } }) {
    const previous = grip;
    grip = touches.length > 0 ? gripOf(touches) : null;
    if (!grip || previous?.fingers !== grip.fingers) return;
    move({ factor: grip.span / previous.span, dx: grip.x - previous.x, dy: grip.y - previous.y });
  }

  function release() {
    grip = null;
    onScale(view.scale);
  }

  const wantsTouch = ({ nativeEvent }) => view.scale > 1 || nativeEvent.touches.length > 1;

  return {
    style: { transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }] },
    zoomBy(factor) {
      move({ factor });
      release();
    },
    handlers: {
      onLayout({ nativeEvent }) {
        frame = nativeEvent.layout;
      },
      onStartShouldSetResponder: wantsTouch,
      onMoveShouldSetResponder: wantsTouch,
      onResponderGrant(event) {
        follow(event);
        // On Android, true keeps a scroll view from taking the touch.
        return true;
      },
      onResponderMove: follow,
      onResponderRelease: release,
      onResponderTerminate: release,
      onResponderTerminationRequest: () => false,
    },
  };
}
