import { readFileSync } from 'node:fs';
import { Platform, processColor, StyleSheet } from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

// Jest's views take any props. These checks stand in for the native side, which doesn't.

const PARSER =
  require.resolve('react-native/ReactCommon/react/renderer/components/view/accessibilityPropsConversions.h');
const ROLES = Array.from(
  readFileSync(PARSER, 'utf8').matchAll(/string == "(\w+)"\) \{\s+result = Role::/g),
  ([, role]) => role,
);

const SWITCHES =
  /^(accessible|editable|disabled|selectable|aria-(busy|checked|disabled|expanded|hidden|selected))$/;
const WORDS = /^(aria-label|accessibilityLabel|accessibilityHint)$/;
const LENGTHS = /width|height|size$|margin|padding|gap|radius|basis|^(top|bottom|left|right)$/i;
const NUMBER_PADS = ['decimal', 'numeric', 'tel'];

const isSet = ([, value]) => value !== undefined && value !== null;
const entriesOf = (object) => Object.entries(object ?? {}).filter(isSet);

function* styleFaults(style) {
  for (const [name, value] of entriesOf(StyleSheet.flatten(style))) {
    const isLength = Number.isFinite(value) || /^(auto|-?[\d.]+%)$/.test(value);
    if (!(name in STYLE_ATTRIBUTES)) yield `unknown style ${name}`;
    else if (/color$/i.test(name) ? processColor(value) === undefined : LENGTHS.test(name) && !isLength)
      yield `style ${name}: ${value}`;
  }
}

function* propFaults({ role, accessibilityState, ...props }) {
  if (role != null && !ROLES.includes(role)) yield `unknown role ${role}`;
  for (const [name, value] of entriesOf(props)) {
    if (SWITCHES.test(name) && typeof value !== 'boolean') yield `${name} is not a boolean`;
    if (WORDS.test(name) && typeof value !== 'string') yield `${name} is not a string`;
  }
  for (const [name, value] of entriesOf(accessibilityState)) {
    if (typeof value !== 'boolean') yield `${name} is not a boolean`;
  }
}

function* iosFaults({ type, props }, parents) {
  if (type === 'Modal' && parents.some((parent) => parent.type === 'Modal')) yield 'a modal in a modal';
  if (props.role === 'img' && ![{ props }, ...parents].some((node) => node.props.accessible))
    yield 'a picture that VoiceOver skips';
  // The code is sent with its last digit.
  const needsButton = NUMBER_PADS.includes(props.inputMode) && props.autoComplete !== 'one-time-code';
  if (needsButton && !props.inputAccessoryViewButtonLabel) yield 'a number pad with no button';
}

function* faultsOf(node, parents) {
  if (typeof node === 'string') {
    if (parents.at(-1)?.type !== 'Text') yield `"${node}" is outside a Text`;
    return;
  }
  const { type, props, children } = node;
  const own = [
    ...propFaults(props),
    ...styleFaults([props.style, props.contentContainerStyle]),
    ...(Platform.OS === 'ios' ? iosFaults(node, parents) : []),
  ];
  yield* own.map((fault) => `${type} ${props['aria-label'] ?? props.accessibilityLabel ?? ''}: ${fault}`);
  for (const child of children ?? []) yield* faultsOf(child, [...parents, node]);
}

/** What a phone would refuse, drop or crash on in a rendered tree, as given by `screen.toJSON()`. */
export const nativeFaults = (tree) => [
  ...new Set([tree ?? []].flat().flatMap((node) => [...faultsOf(node, [])])),
];
