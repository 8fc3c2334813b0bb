// Lays out a rendered tree with Yoga, React Native's layout engine, whose flexbox differs from a browser's.
import { StyleSheet } from 'react-native';

// Node's own loader, because the package is an ES module.
const { loadYoga } = process.getBuiltinModule('module').createRequire(__filename)('yoga-layout/load');

export const WINDOW = { width: 375, height: 667 };

/** A host element's vertical extent in window coordinates. */
export interface LayoutBox {
  type: string;
  props: Record<string, unknown>;
  top: number;
  bottom: number;
  children: LayoutBox[];
}

const valueProperty = /^(flex(Grow|Shrink|Basis)?|(min|max)(Width|Height)|width|height|aspectRatio)$/;
const edgeProperty = /^(margin|padding|border)(Top|Right|Bottom|Left|Horizontal|Vertical)?(Width)?$/;
const gutters = { gap: 'ALL', rowGap: 'ROW', columnGap: 'COLUMN' };
const enumProperties = {
  alignContent: ['setAlignContent', 'ALIGN'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
};

function applyStyle(yoga, node, style) {
  const getEnum = (prefix: string, name: string) => yoga[`${prefix}_${name.replace('-', '_').toUpperCase()}`];
  for (const [name, value] of Object.entries(style).filter(([, value]) => value !== undefined)) {
    const [, edgeKind, edge = 'All'] = edgeProperty.exec(name) ?? [];
    const setter = `set${(edgeKind ?? name).replace(/^./, (first) => first.toUpperCase())}`;
    if (valueProperty.test(name)) node[setter](value);
    else if (edgeKind) node[setter](getEnum('EDGE', edge), value);
    else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(getEnum('EDGE', name), value);
    else if (name in gutters) node.setGap(getEnum('GUTTER', gutters[name]), value);
    else if (name in enumProperties) node[enumProperties[name][0]](getEnum(enumProperties[name][1], value));
  }
}

function getStyle({ type, props }) {
  // Jest's ScrollView mock omits the base style of the real component.
  const flexDirection = props.horizontal ? 'row' : 'column';
  const scrollViewStyle = { flexGrow: 1, flexShrink: 1, overflow: 'scroll', flexDirection };
  return StyleSheet.flatten([type === 'RCTScrollView' && scrollViewStyle, props.style]);
}

function getChildren({ type, props, children }) {
  const elements = type === 'Text' ? [] : (children ?? []).filter((child) => typeof child !== 'string');
  if (type !== 'RCTScrollView') return elements;
  const style = [props.horizontal && { flexDirection: 'row' }, props.contentContainerStyle];
  return elements.map((contentContainer) => ({ ...contentContainer, props: { style } }));
}

const getText = (element): string =>
  typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');

/** An estimate: no font is available, so each character is half as wide as `fontSize`. */
function measureText(text: string, { fontSize = 14, lineHeight = fontSize }, maxWidth: number) {
  const textWidth = (text.length * fontSize) / 2;
  const width = Math.min(textWidth, maxWidth || Infinity);
  return { width, height: Math.ceil(textWidth / width || 1) * lineHeight };
}

function createNode(yoga, config, element) {
  const node = yoga.Node.create(config);
  const style = getStyle(element);
  applyStyle(yoga, node, style);
  if (element.type === 'Text') node.setMeasureFunc((width) => measureText(getText(element), style, width));
  getChildren(element).forEach((child, index) => node.insertChild(createNode(yoga, config, child), index));
  return node;
}

function readBox(node, element, parentTop: number): LayoutBox {
  const top = parentTop + node.getComputedTop();
  const children = getChildren(element).map((child, index) => readBox(node.getChild(index), child, top));
  return { type: element.type, props: element.props, top, bottom: top + node.getComputedHeight(), children };
}

/** `tree` is the result of `screen.toJSON()`. */
export async function calculateLayout(tree): Promise<LayoutBox> {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native's default.
  config.setErrata(yoga.ERRATA_ALL);
  const root = { type: 'Window', props: {}, children: [tree].flat() };
  const rootNode = createNode(yoga, config, root);
  rootNode.calculateLayout(WINDOW.width, WINDOW.height);
  return readBox(rootNode, root, 0);
}

/** The first box, depth first, that satisfies `predicate`. */
export function findBox(box: LayoutBox, predicate: (box: LayoutBox) => boolean): LayoutBox | undefined {
  return predicate(box) ? box : box.children.map((child) => findBox(child, predicate)).find(Boolean);
}
