import { inert } from './inert.ts';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

type Props = Record<string, unknown>;
type Node = { props: Props; children: Node[] };

const textsOf = ({ props, children }: Node): unknown[] => [
  ...('text' in props ? [props.text] : []),
  ...children.flatMap(textsOf),
];

/** Stands in for React Native's renderer. It keeps the tree, and says that every view fills the screen. */
export function fabric(later: (work: () => void) => void) {
  let shown: Node[] = [];
  let send: (view: unknown, event: string, payload: object) => void;
  const clone = (node: Node, props?: Props, children = node.children) => ({
    props: { ...node.props, ...props },
    children: [...children],
  });

  return {
    texts: () => shown.flatMap(textsOf),
    manager: inert({
      registerEventHandler: (handler: typeof send) => (send = handler),
      createNode(
        _tag: number,
        name: string,
        _root: number,
        props: Props,
        view: unknown,
      ) {
        if (name === 'RNCSafeAreaProvider')
          later(() =>
            send(view, 'topInsetsChange', { insets: NO_INSETS, frame: SCREEN }),
          );
        if (props?.onLayout)
          later(() => send(view, 'topLayout', { layout: SCREEN }));
        return { props: { ...props }, children: [] };
      },
      cloneNodeWithNewProps: (node: Node, props: Props) => clone(node, props),
      cloneNodeWithNewChildren: (node: Node) => clone(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node: Node, props: Props) =>
        clone(node, props, []),
      appendChild: (parent: Node, child: Node) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: Node[], child: Node) => set.push(child),
      completeRoot: (_root: number, set: Node[]) => (shown = set),
    }),
  };
}
