import { StyleSheet } from 'react-native';

// The only units that React Native parses in a length are points and percentages.
const CSS_LENGTH = /^-?[\d.]+(px|r?em|vh|vw)$|^calc\(/;
const WEB_ONLY_NAME =
  /^(animation|background(?!Color)|grid|overflow.|overscroll|scroll|textOverflow|touchAction|transition|visibility|whiteSpace|word)/;
const WEB_ONLY_VALUES = { position: ['fixed', 'sticky'], display: ['block', 'grid', 'inline'] };

function listStyleViolations({ type, props }) {
  return Object.entries(StyleSheet.flatten(props.style) ?? {})
    .filter(
      ([name, value]) =>
        WEB_ONLY_NAME.test(name) ||
        WEB_ONLY_VALUES[name]?.includes(value) ||
        (typeof value === 'string' && CSS_LENGTH.test(value)),
    )
    .map(([name, value]) => `${type} has the unsupported style ${name}: ${value}`);
}

/**
 * Lists what react-native-web tolerates in a rendered tree and React Native does not.
 *
 * @param tree The result of `screen.toJSON()`.
 */
export function listNativeViolations(tree, { parentType, isInVerticalScrollView = false } = {}) {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') {
      return parentType === 'Text' ? [] : [`${parentType} contains the text "${node}"`];
    }
    const { type, props, children } = node;
    const isVerticalScrollView = type === 'RCTScrollView' && !props.horizontal;
    const isNestedList = isVerticalScrollView && isInVerticalScrollView && 'getItem' in props;
    return [
      ...listStyleViolations(node),
      ...(isNestedList ? ['A virtualized list is inside a vertical scroll view'] : []),
      ...listNativeViolations(children, {
        parentType: type,
        isInVerticalScrollView:
          type !== 'Modal' && (isInVerticalScrollView || isVerticalScrollView),
      }),
    ];
  });
}
