const isVerticalScrollView = (node) => node.type === 'RCTScrollView' && !node.props.horizontal;

/** Lists the nodes of a `toJSON()` tree that work in a browser but fail on iOS and Android. */
export function findNativeViolations(node, ancestors: { type: string }[] = []): string[] {
  if (Array.isArray(node)) return node.flatMap((child) => findNativeViolations(child, ancestors));
  const parentType = ancestors.at(-1)?.type;
  if (typeof node === 'string') {
    return parentType === 'Text' ? [] : [`Text node "${node}" in ${parentType}`];
  }
  if (/^[a-z]/.test(node.type)) return [`HTML element <${node.type}> in ${parentType}`];
  if (isVerticalScrollView(node) && ancestors.some(isVerticalScrollView)) {
    return ['Nested vertical scroll views'];
  }
  return findNativeViolations(node.children ?? [], [...ancestors, node]);
}
