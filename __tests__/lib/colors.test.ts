import fc from 'fast-check';

import { colors } from '@/constants/theme';
import { ensureContrast, getContrastRatio, MIN_TEXT_CONTRAST } from '@/lib/colors';

it('matches the WCAG ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

it('keeps a colour that is already legible', () => {
  expect(ensureContrast('#0F4C3A', colors.background)).toBe('#0F4C3A');
});

it('keeps the saturation of a pale colour', () => {
  expect(ensureContrast('#FFF6B3', colors.background)).toBe('#706724');
});

it('darkens any colour to a contrast of 4.5:1', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 0xffffff }), (rgb) => {
      const shade = ensureContrast(`#${rgb.toString(16).padStart(6, '0')}`, colors.background);
      expect(getContrastRatio(shade, colors.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }),
    { seed: 20270110 },
  );
});

it.each(['secondary', 'success', 'warning', 'danger', 'info'] as const)(
  'keeps %s text legible on an inset',
  (name) => {
    expect(getContrastRatio(colors[name], colors.inset)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
