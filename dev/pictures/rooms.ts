/** A rounded rectangle: x, y, width, height, corner radius, color. */
export type Shape = [number, number, number, number, number, string];

export interface Room {
  /** Selects the kind of room and its colors. */
  variant: number;
  isTidy: boolean;
}

export const PICTURE_WIDTH = 400;
export const PICTURE_HEIGHT = 300;

const WHITE = '#FBFAF7';
const WOOD = '#8A6B4A';
const STEEL = '#9AA5B1';
const PALETTES = [
  { wall: '#E9DFD0', accent: '#7CA0CB' },
  { wall: '#DCE7E2', accent: '#DDA574' },
  { wall: '#EBE1DF', accent: '#8DB39B' },
  { wall: '#DFE1EC', accent: '#C98B86' },
];

type Furnish = (accent: string, isTidy: boolean) => Shape[];

const furnishBedroom: Furnish = (accent, isTidy) => [
  [50, 44, 62, 48, 2, WOOD],
  [55, 49, 52, 38, 0, accent],
  [84, 122, 212, 60, 10, WOOD],
  [74, 164, 232, 92, 10, WHITE],
  [18, 186, 46, 48, 4, WOOD],
  [38, 164, 6, 22, 0, STEEL],
  [27, 144, 28, 24, 8, '#F6DE9C'],
  ...((isTidy
    ? [
        [102, 148, 78, 28, 12, '#FFFFFF'],
        [200, 148, 78, 28, 12, '#FFFFFF'],
        [74, 194, 232, 62, 8, accent],
        [160, 200, 60, 12, 6, '#FFFFFF'],
        [166, 188, 48, 12, 6, '#F1EDE4'],
      ]
    : [
        [110, 140, 40, 52, 14, '#E8E3D8'],
        [300, 252, 74, 26, 12, '#E8E3D8'],
        [132, 196, 130, 44, 22, accent],
        [196, 176, 84, 58, 28, accent],
        [216, 218, 70, 60, 20, accent],
      ]) satisfies Shape[]),
];

const furnishKitchen: Furnish = (accent, isTidy) => [
  [24, 36, 96, 60, 4, accent],
  [124, 36, 96, 60, 4, accent],
  [24, 172, 114, 78, 2, accent],
  [142, 172, 110, 78, 2, '#3E4754'],
  [154, 192, 86, 44, 4, '#697586'],
  [256, 172, 120, 78, 2, accent],
  [18, 160, 364, 12, 3, WHITE],
  [66, 184, 30, 4, 2, WHITE],
  [300, 184, 30, 4, 2, WHITE],
  [84, 128, 5, 32, 2, STEEL],
  [66, 126, 23, 5, 2, STEEL],
  ...((isTidy
    ? [
        [326, 142, 22, 18, 4, '#C9825B'],
        [320, 114, 34, 32, 16, '#6FA57C'],
      ]
    : [
        [102, 152, 52, 7, 3, '#FFFFFF'],
        [106, 144, 52, 7, 3, '#D9D2C3'],
        [100, 136, 52, 7, 3, '#FFFFFF'],
        [176, 132, 54, 28, 6, '#5C6673'],
        [228, 136, 30, 5, 2, '#3E4754'],
        [290, 126, 14, 34, 4, '#4F7A58'],
        [294, 112, 6, 16, 2, '#4F7A58'],
        [310, 228, 56, 58, 24, '#2F3541'],
      ]) satisfies Shape[]),
];

const furnishBathroom: Furnish = (accent, isTidy) => [
  [48, 40, 84, 84, 42, WHITE],
  [54, 46, 72, 72, 36, '#CBE1EC'],
  [42, 170, 96, 76, 4, WOOD],
  [34, 154, 112, 20, 9, WHITE],
  [87, 136, 6, 18, 2, STEEL],
  [186, 178, 190, 72, 30, WHITE],
  [178, 172, 206, 16, 8, '#FFFFFF'],
  [166, 92, 72, 5, 2, STEEL],
  ...((isTidy
    ? [
        [174, 90, 26, 58, 3, accent],
        [204, 90, 26, 58, 3, '#FFFFFF'],
        [206, 262, 140, 20, 10, accent],
      ]
    : [
        [230, 168, 38, 56, 10, accent],
        [150, 256, 84, 26, 13, accent],
        [186, 244, 40, 26, 13, accent],
        [330, 150, 12, 22, 3, '#D9776C'],
        [116, 140, 10, 15, 2, '#4F7A58'],
      ]) satisfies Shape[]),
];

const FURNISHINGS = [furnishBedroom, furnishKitchen, furnishBathroom];

const LITTER: Shape[] = [
  [36, 266, 44, 14, 7, '#56627A'],
  [96, 278, 18, 14, 6, '#F3EFE6'],
  [268, 284, 30, 9, 4, '#D9776C'],
];

/** The shapes of a room picture, back to front. */
export function listRoomShapes({ variant, isTidy }: Room): Shape[] {
  const { wall, accent } = PALETTES[variant % PALETTES.length]!;
  const furnish = FURNISHINGS[variant % FURNISHINGS.length]!;
  return [
    [0, 0, PICTURE_WIDTH, PICTURE_HEIGHT, 0, wall],
    [0, 222, PICTURE_WIDTH, 78, 0, '#BC9E7B'],
    [0, 216, PICTURE_WIDTH, 6, 0, WHITE],
    [270, 26, 92, 82, 2, WHITE],
    [276, 32, 38, 70, 0, '#CBE4F8'],
    [318, 32, 38, 70, 0, '#CBE4F8'],
    ...furnish(accent, isTidy),
    ...(isTidy ? [] : LITTER),
  ];
}
