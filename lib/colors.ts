export const MIN_TEXT_CONTRAST = 4.5;

const DARKENING_STEP_COUNT = 50;

type Rgb = [number, number, number];

export function isHexColor(value: string): boolean {
  return /^#[0-9a-f]{6}$/i.test(value);
}

function parseHexColor(color: string): Rgb {
  const parseChannel = (index: number) => parseInt(color.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** WCAG 2 relative luminance. */
function getLuminance(color: string): number {
  const linearize = (channel: number) =>
    channel / 255 <= 0.04045 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = parseHexColor(color);
  return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Keeps the hue and as much chroma as fits, so a pale colour does not turn grey. `fraction` is in [0, 1]. */
export function darkenColor(color: string, fraction: number): string {
  const rgb = parseHexColor(color);
  const maxChannel = Math.max(...rgb);
  const chroma = maxChannel - Math.min(...rgb);
  const darkenedMax = maxChannel * (1 - fraction);
  const chromaScale = chroma > darkenedMax ? darkenedMax / chroma : 1;
  const channels = rgb.map((channel) => Math.round(darkenedMax - (maxChannel - channel) * chromaScale));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns the lightest shade of `color` that is legible as text on the light `background`. */
export function ensureContrast(color: string, background: string): string {
  for (let step = 0; step < DARKENING_STEP_COUNT; step += 1) {
    const shade = darkenColor(color, step / DARKENING_STEP_COUNT);
    if (getContrastRatio(shade, background) >= MIN_TEXT_CONTRAST) return shade;
  }
  return darkenColor(color, 1);
}

export function applyOpacity(color: string, opacity: number): string {
  return `rgba(${parseHexColor(color).join(', ')}, ${opacity})`;
}
