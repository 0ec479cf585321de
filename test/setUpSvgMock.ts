// Icons and charts are about a third of what a screen renders, and no test queries their shapes.
jest.mock('react-native-svg', () => {
  const elementNames = [
    'Svg',
    'Circle',
    'ClipPath',
    'Defs',
    'Ellipse',
    'G',
    'Image',
    'Line',
    'LinearGradient',
    'Path',
    'Pattern',
    'Polygon',
    'Polyline',
    'Rect',
    'Stop',
    'Text',
  ];
  const hostComponents = Object.fromEntries(elementNames.map((name) => [name, `RNSVG${name}`]));
  return { ...hostComponents, __esModule: true, default: hostComponents.Svg };
});
