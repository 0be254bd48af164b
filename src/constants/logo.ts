/** The shuttlecock mark in a 100 by 100 view box, shared by the app and the icon script. */
export const logo = {
  transform: 'rotate(35 50 50)',
  featherPath: 'M47.7 60 L43.4 24 Q42.8 14 50 8 Q57.2 14 56.6 24 L52.3 60 Z',
  featherTransforms: [-25, -12.5, 0, 12.5, 25].map((angle) => `rotate(${angle} 50 91)`),
  bandPath: 'M36.4 66 Q50 60 63.6 66 L62.6 72 H37.4 Z',
  corkPath: 'M37.4 75 H62.6 V79 A12.6 12.6 0 0 1 37.4 79 Z',
};
