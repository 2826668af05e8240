import { placeOf } from '@ras/rules/news';
import { useRef, useState } from 'react';

const TOP_SLACK = 8;

function inHeldOrder(held, posts) {
  const current = new Map(posts.map((post) => [post.id, post]));
  const heldIds = new Set(held.map((post) => post.id));
  const oldest = held.at(-1) && placeOf(held.at(-1));
  const below = posts.filter((post) => !heldIds.has(post.id) && !(placeOf(post) > oldest));
  return [...held.map((post) => current.get(post.id)).filter(Boolean), ...below];
}

/**
 * While the list is scrolled or touched, its rows keep their places and new posts wait above it. They come in
 * when the reader is back at the top. `view` names the filter, since another filter is another list.
 */
export function useSteadyOrder(posts, view) {
  const [held, setHeld] = useState(null);
  const reasons = useRef({ scrolled: false, touched: false });

  function note(change) {
    const { scrolled, touched } = Object.assign(reasons.current, change);
    setHeld((before) => {
      if (!scrolled && !touched) return null;
      return before?.view === view ? before : { view, posts };
    });
  }

  const shown = held?.view === view ? inHeldOrder(held.posts, posts) : posts;
  return {
    shown,
    waiting: posts.length - shown.length,
    release: () => note({ scrolled: false, touched: false }),
    onScroll: ({ nativeEvent }) => note({ scrolled: nativeEvent.contentOffset.y > TOP_SLACK }),
    touchHandlers: {
      onTouchStart: () => note({ touched: true }),
      onTouchEnd: () => note({ touched: false }),
      onTouchCancel: () => note({ touched: false }),
    },
  };
}
