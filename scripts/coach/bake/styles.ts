import type { CharacterId } from '@/lib/coach/character';

/** The appearance of one character. Lengths are in meters. */
export interface Style {
  body: {
    reliefGain: number;
    reliefShading: number;
    /** Radius and height of the smooth dome that replaces each nipple. */
    chestDomeRadius: number;
    chestDomeHeight: number;
  };
  skin: { color: string; lipColor: string; blushOpacity: number; lashWidth: number };
  eyes: { irisColor: string; browColor: string; browHalfHeight: number; browArch: number };
  hair: {
    cut: 'quiff' | 'bun';
    color: string;
    highlightColor: string;
    /** [azimuth from the front in degrees, height above the skull center in millimeters]. */
    hairline: [number, number][];
  };
  top: {
    cut: 'tank' | 'crop';
    neckRadius: number;
    neckFrontDepth: number;
    neckBackDepth: number;
    /** The armhole's inner edge as a distance from the shoulder joint, and its depth. */
    armholeWidth: number;
    armholeDepth: number;
    chestPadding: number;
  };
  bottoms: { cut: 'shorts' | 'leggings'; color: string; waistHeight: number };
}

export const ACCENT_COLOR = '#2EBFBF';
export const DARK_ACCENT_COLOR = '#1B8F96';

export const STYLES: Record<CharacterId, Style> = {
  male: {
    body: { reliefGain: 0.7, reliefShading: 55, chestDomeRadius: 0.028, chestDomeHeight: 0.002 },
    skin: { color: '#D39A74', lipColor: '#BC7A64', blushOpacity: 0.1, lashWidth: 0.0022 },
    eyes: { irisColor: '#6B4526', browColor: '#33251F', browHalfHeight: 0.0038, browArch: 0.0036 },
    hair: {
      cut: 'quiff',
      color: '#2B201B',
      highlightColor: '#4A362B',
      hairline: [
        [0, 55],
        [20, 57],
        [38, 58],
        [50, 44],
        [60, 20],
        [68, -4],
        [72, -24],
        [80, -24],
        [84, 2],
        [95, 9],
        [108, 4],
        [120, -30],
        [140, -62],
        [180, -75],
      ],
    },
    top: {
      cut: 'tank',
      neckRadius: 0.088,
      neckFrontDepth: 0.095,
      neckBackDepth: 0.03,
      armholeWidth: 0.058,
      armholeDepth: 0.135,
      chestPadding: 0.002,
    },
    bottoms: { cut: 'shorts', color: '#3A4973', waistHeight: 0.078 },
  },
  female: {
    body: { reliefGain: 0.15, reliefShading: 25, chestDomeRadius: 0.047, chestDomeHeight: 0.003 },
    skin: { color: '#E3AD8B', lipColor: '#CF6A68', blushOpacity: 0.2, lashWidth: 0.0034 },
    eyes: { irisColor: '#62603A', browColor: '#4A2D1E', browHalfHeight: 0.0027, browArch: 0.0045 },
    hair: {
      cut: 'bun',
      color: '#46291A',
      highlightColor: '#633D26',
      hairline: [
        [0, 56],
        [20, 52],
        [40, 41],
        [55, 23],
        [68, 2],
        [77, -16],
        [84, 0],
        [95, 6],
        [108, 0],
        [120, -30],
        [140, -58],
        [180, -70],
      ],
    },
    top: {
      cut: 'crop',
      neckRadius: 0.072,
      neckFrontDepth: 0.085,
      neckBackDepth: 0.05,
      armholeWidth: 0.038,
      armholeDepth: 0.105,
      chestPadding: 0.011,
    },
    bottoms: { cut: 'leggings', color: '#3F4D7C', waistHeight: 0.135 },
  },
};
