import { StyleSheet } from 'react-native';

const WEB_ONLY_STYLE_NAME_PATTERN =
  /^(animation|background$|border$|font$|grid|outline$|overflow[XYW]|textOverflow|touchAction|transition|whiteSpace|word)/;
const WEB_ONLY_STYLE_VALUE_PATTERN =
  /^(-?[\d.]+(px|r?em|[dsl]?v[hw])|(calc|clamp|max|min|var)\(.*|fixed|sticky|block|grid|inline.*)$/;

const hasTextInput = (node) => node.type === 'TextInput' || (node.children ?? []).some(hasTextInput);

/** Describes what the Jest renderer accepts in `node` (from `toJSON`) but works only in a browser. */
export function findWebOnlyOutput(node, parentType) {
  if (Array.isArray(node)) return node.flatMap((child) => findWebOnlyOutput(child, parentType));
  if (typeof node === 'string') return parentType === 'Text' ? [] : [`"${node}" is a child of ${parentType}`];
  const { type, props, children } = node;
  const styleViolations = Object.entries(StyleSheet.flatten([props.style, props.contentContainerStyle]))
    .filter(
      ([name, value]) => WEB_ONLY_STYLE_NAME_PATTERN.test(name) || WEB_ONLY_STYLE_VALUE_PATTERN.test(value),
    )
    .map(([name, value]) => `${type} has the style ${name}: ${value}`);
  // By default a scroll view uses the first tap to close the keyboard, even a tap in a Modal below it.
  const consumesTap = type === 'RCTScrollView' && !props.keyboardShouldPersistTaps && hasTextInput(node);
  return [
    ...(consumesTap ? ['a scroll view above an input lacks keyboardShouldPersistTaps'] : []),
    ...(/^[a-z]/.test(type) ? [`<${type}> is a DOM element`] : []),
    ...styleViolations,
    ...findWebOnlyOutput(children ?? [], type),
  ];
}
