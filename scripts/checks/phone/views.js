// The native half of React Native's renderer. It keeps the tree and lays nothing out: a list or a screen is as
// large as the window, and any other view is one row high.
export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };
const FRAME = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
const ROW_HEIGHT = 80;

const fills = ({ name, props }) => props.flex === 1 || /Screen|ScrollView|SafeArea|Keyboard/.test(name);
const frameOf = (node) => (fills(node) ? FRAME : { ...FRAME, height: ROW_HEIGHT });

function shownChildren({ name, children }) {
  if (name === 'RNSScreenStack') return children.slice(-1);
  return children.filter(({ props }) => props.display !== 'none' && props.activityState !== 0);
}

/** A view and all that it shows: not the screens below the top of a stack, nor other tabs. */
export const within = (node) => [node, ...shownChildren(node).flatMap(within)];

export const textOf = (node) =>
  within(node)
    .map(({ name, props }) => (name === 'RCTRawText' ? props.text : ''))
    .join('');

export const roleOf = ({ props }) => props.role ?? props.accessibilityRole;
export const nameOf = (node) => node.props.accessibilityLabel ?? textOf(node);

export function createViews(later) {
  let root = { name: 'root', props: {}, children: [] };
  let handleEvent;
  let commits = 0;
  const laidOut = new Set();

  const dispatch = (node, type, event = {}) => handleEvent(node.handle, type, { target: node.tag, ...event });

  function layOut() {
    for (const node of within(root).filter(({ tag }) => tag && !laidOut.has(tag))) {
      laidOut.add(node.tag);
      if (node.name === 'RNCSafeAreaProvider')
        dispatch(node, 'topInsetsChange', { insets: INSETS, frame: FRAME });
      if (node.props.onLayout) dispatch(node, 'topLayout', { layout: frameOf(node) });
    }
  }

  const clone = (node, props, children) => ({ ...node, props: { ...node.props, ...props }, children });
  const ignore = () => {};
  const measuring = {
    measure: (node, report) => report(0, 0, frameOf(node).width, frameOf(node).height, 0, 0),
    measureInWindow: (node, report) => report(...Object.values(frameOf(node))),
    measureLayout: (node, _relativeTo, _fail, report) => report(...Object.values(frameOf(node))),
    setNativeProps: ignore,
  };

  const manager = {
    ...measuring,
    createNode: (tag, name, _root, props, handle) => ({
      tag,
      name,
      props: props ?? {},
      handle,
      children: [],
    }),
    cloneNodeWithNewProps: (node, props) => clone(node, props, [...node.children]),
    cloneNodeWithNewChildren: (node, children = []) => clone(node, {}, children),
    cloneNodeWithNewChildrenAndProps: (node, ...rest) => clone(node, rest.pop(), rest[0] ?? []),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_root, children) {
      root = { ...root, children };
      commits += 1;
      later(layOut);
    },
    registerEventHandler: (handler) => (handleEvent = handler),
    dispatchCommand: ignore,
    sendAccessibilityEvent: ignore,
    setIsJSResponder: ignore,
    configureNextLayoutAnimation: ignore,
    unstable_getCurrentEventPriority: () => 0,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
  };

  const dom = {
    ...measuring,
    linkRootNode: () => root,
    isConnected: () => true,
    getBoundingClientRect: (node) => Object.values(frameOf(node)),
  };

  return { manager, dom, dispatch, shown: () => within(root), commits: () => commits };
}
