import type { JSX } from 'react';

interface WidgetNode {
  props: { text?: string; color?: string; clickAction?: string; accessibilityLabel?: string };
  children?: WidgetNode[];
}

// The package does not export the function that converts a layout for the native side.
const { buildWidgetTree } = jest.requireActual<{
  buildWidgetTree: (layout: JSX.Element) => WidgetNode;
}>('../node_modules/react-native-android-widget/src/api/build-widget-tree');

function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

/** Returns the root's native props, and each text with its colour. */
export function readAndroidWidget(layout: JSX.Element) {
  const root = buildWidgetTree(layout);
  const textColors: Record<string, string | undefined> = {};
  for (const { props } of listNodes(root)) {
    if (props.text !== undefined) textColors[props.text] = props.color;
  }
  return { rootProps: root.props, textColors };
}
