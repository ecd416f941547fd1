import { describe, expect, it } from 'vitest'
import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONES } from './tokens'

// WCAG 2 relative luminance.
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255
    return (
      total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

const TEXT_COLORS = ['text', 'secondary', 'accent', 'late', 'soon'] as const
const BACKGROUNDS = ['page', 'surface', 'field', 'accentTint'] as const
const PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...TEXT_COLORS.flatMap((foreground) =>
    BACKGROUNDS.map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onAccent', background: 'late' },
]

describe.each(Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS }))(
  '%s theme',
  (_name, colors) => {
    it.each(PAIRS)(
      '$foreground on $background has a contrast of at least 4.5',
      ({ foreground, background }) => {
        const luminances = [colors[foreground], colors[background]].map(
          (color) => getLuminance(color) + 0.05,
        )
        expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5)
      },
    )
  },
)
