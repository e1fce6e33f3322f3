const SHAPE_NAMES = [
  'Circle',
  'Ellipse',
  'G',
  'Line',
  'Path',
  'Polygon',
  'Polyline',
  'Rect',
  'Text',
];

function isNonFinite(value: unknown) {
  if (typeof value === 'number') return !Number.isFinite(value);
  return typeof value === 'string' && /NaN|Infinity|undefined/.test(value);
}

function createStrictElement(name: string, Element) {
  return function StrictElement({ children, ...props }) {
    for (const [key, value] of Object.entries(props)) {
      if (isNonFinite(value)) throw new RangeError(`${name}.${key} is not finite: ${value}`);
    }
    return <Element {...props}>{children}</Element>;
  };
}

/** react-native-svg, except that a non-finite value throws, as it crashes the app on Android. */
export function createStrictSvg() {
  const actual = jest.requireActual('react-native-svg');
  const shapes = SHAPE_NAMES.map((name) => [name, createStrictElement(name, actual[name])]);
  const Svg = createStrictElement('Svg', actual.Svg);
  return { ...actual, ...Object.fromEntries(shapes), __esModule: true, default: Svg, Svg };
}
