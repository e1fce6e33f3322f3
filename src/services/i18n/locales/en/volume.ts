export const volume = {
  shapeLabel: 'Shape',
  shape: {
    rectangle: 'Rectangle',
    circle: 'Circle',
    oval: 'Oval',
    straightOval: 'Straight-sided oval',
    kidney: 'Kidney',
  },
  dimension: {
    length: 'Length',
    width: 'Width',
    diameter: 'Diameter',
    widthA: 'Width A',
    widthB: 'Width B',
    shallowDepth: 'Shallow depth',
    deepDepth: 'Deep depth',
  },
  diagram: '{{shape}}, seen from above. Measure: {{dimensions}}.',
  depthHint:
    'Measure the depth of the water, not of the wall. For a flat floor, one depth is enough.',
  incomplete: 'Enter the measurements to see the volume.',
  outOfRange: 'The volume must be above 0 and at most {{max}}.',
  use: 'Use this volume',
};
