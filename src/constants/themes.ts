import type { ThemeName } from '../domain/settings';

export interface ThemeColors {
  readonly background: string;
  readonly surface: string;
  readonly digitKey: string;
  readonly operatorKey: string;
  readonly border: string;
  readonly text: string;
  readonly secondaryText: string;
  readonly mutedText: string;
  readonly accent: string;
  readonly accentEnd: string;
  readonly accentText: string;
  readonly onAccent: string;
  readonly danger: string;
  readonly dangerFill: string;
  readonly warning: string;
  readonly onDanger: string;
  readonly keyBorder: string;
  readonly scrim: string;
  readonly toast: string;
  readonly onToast: string;
  readonly toastAction: string;
}

export type TintName = 'blue' | 'violet' | 'green' | 'amber' | 'pink';
type Tints = Readonly<Record<TintName, string>>;

export interface Theme {
  readonly isDark: boolean;
  readonly colors: ThemeColors;
  /** Icon tile colours. */
  readonly tints: Tints;
  /** Border of filled controls: 0, except where their fill equals the background. */
  readonly outlineWidth: number;
}

const DARK_TINTS: Tints = {
  blue: '#60A5FA',
  violet: '#A78BFA',
  green: '#34D399',
  amber: '#FBBF24',
  pink: '#F472B6',
};
const LIGHT_TINTS: Tints = {
  blue: '#1D4ED8',
  violet: '#6D28D9',
  green: '#047857',
  amber: '#B45309',
  pink: '#BE185D',
};

function createUniformTints(color: string): Tints {
  return { blue: color, violet: color, green: color, amber: color, pink: color };
}

export const THEMES: Readonly<Record<ThemeName, Theme>> = {
  dark: {
    isDark: true,
    outlineWidth: 0,
    tints: DARK_TINTS,
    colors: {
      background: '#0B1A1F',
      surface: '#0D2832',
      digitKey: '#16333E',
      operatorKey: '#0F3D3A',
      border: '#14484B',
      text: '#FFFFFF',
      secondaryText: '#B4E4DD',
      mutedText: '#8FB0AA',
      accent: '#14B8A6',
      accentEnd: '#0D9488',
      accentText: '#2DD4BF',
      onAccent: '#04201D',
      danger: '#FF8A8A',
      dangerFill: '#DC2626',
      warning: '#FBBF24',
      onDanger: '#FFFFFF',
      keyBorder: '#16333E',
      scrim: '#000000B8',
      toast: '#FFFFFF',
      onToast: '#0F1B2D',
      toastAction: '#0B6159',
    },
  },
  light: {
    isDark: false,
    outlineWidth: 0,
    tints: LIGHT_TINTS,
    colors: {
      background: '#F0FAF8',
      surface: '#FFFFFF',
      digitKey: '#FFFFFF',
      operatorKey: '#CDF0EA',
      border: '#CFE5E1',
      text: '#0F1B2D',
      secondaryText: '#374151',
      mutedText: '#5B6673',
      accent: '#0F766E',
      accentEnd: '#115E59',
      accentText: '#0B6159',
      onAccent: '#FFFFFF',
      danger: '#B91C1C',
      dangerFill: '#DC2626',
      warning: '#92400E',
      onDanger: '#FFFFFF',
      keyBorder: '#CFE5E1',
      scrim: '#0B1A1F80',
      toast: '#0F1B2D',
      onToast: '#FFFFFF',
      toastAction: '#2DD4BF',
    },
  },
  sepia: {
    isDark: false,
    outlineWidth: 0,
    tints: createUniformTints('#7A3D10'),
    colors: {
      background: '#F1E6D0',
      surface: '#FBF4E4',
      digitKey: '#FBF4E4',
      operatorKey: '#E6D0A9',
      border: '#DCC9A5',
      text: '#3B2A1A',
      secondaryText: '#57412A',
      mutedText: '#68523A',
      accent: '#8F4A17',
      accentEnd: '#753A10',
      accentText: '#7A3D10',
      onAccent: '#FFF8EA',
      danger: '#9B1C1C',
      dangerFill: '#B91C1C',
      warning: '#7A3D10',
      onDanger: '#FFFFFF',
      keyBorder: '#DCC9A5',
      scrim: '#2A1C0F80',
      toast: '#3B2A1A',
      onToast: '#FFF8EA',
      toastAction: '#F5C68A',
    },
  },
  contrast: {
    isDark: true,
    outlineWidth: 2,
    tints: createUniformTints('#FFD63A'),
    colors: {
      background: '#000000',
      surface: '#000000',
      digitKey: '#000000',
      operatorKey: '#000000',
      border: '#FFFFFF',
      text: '#FFFFFF',
      secondaryText: '#FFFFFF',
      mutedText: '#E5E7EB',
      accent: '#FFD63A',
      accentEnd: '#FFD63A',
      accentText: '#FFD63A',
      onAccent: '#000000',
      danger: '#FF9C9C',
      dangerFill: '#A30000',
      warning: '#FFD63A',
      onDanger: '#FFFFFF',
      keyBorder: '#FFFFFF',
      scrim: '#000000D9',
      toast: '#FFFFFF',
      onToast: '#000000',
      toastAction: '#000000',
    },
  },
};

/** Appends an alpha channel to a `#RRGGBB` colour; `opacity` runs from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
