import type { ReactTestRendererJSON } from 'react-test-renderer';

const TEXT_HOST_TYPE = /Text|TSpan/;

function isControl({ type, props }: ReactTestRendererJSON) {
  return type === 'TextInput' || (props.accessible && props.onClick && !props['aria-hidden']);
}

/** Lists what a browser accepts but a phone does not, in a tree from `screen.toJSON()`. */
export function findNativeTreeFaults(
  node: ReactTestRendererJSON,
  isInsideAccessible = false,
): string[] {
  const childFaults = (node.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') {
      return findNativeTreeFaults(child, isInsideAccessible || node.props.accessible);
    }
    return TEXT_HOST_TYPE.test(node.type) ? [] : `text outside Text: ${child}`;
  });
  // VoiceOver treats an accessible view as one element, and cannot focus its children.
  return isInsideAccessible && isControl(node)
    ? [`control inside an accessible view: ${node.props.accessibilityLabel}`, ...childFaults]
    : childFaults;
}

/** The labels of the text inputs that no KeyboardAwareScrollView keeps above the keyboard. */
export function findCoverableInputs(node: ReactTestRendererJSON | string): string[] {
  if (typeof node === 'string' || node.props.bottomOffset > 0) return [];
  if (node.type === 'TextInput') return [node.props['aria-label']];
  return (node.children ?? []).flatMap(findCoverableInputs);
}
