"""Makes the bank's colour legible, with the same steps as the app."""

# The darkest surface that text in the bank's colour appears on.
BACKGROUND_COLOR = "#D8D6CF"
MIN_TEXT_CONTRAST = 4.5
DARKENING_STEP_COUNT = 50


def darken_color(color: str, fraction: float) -> str:
    """Darken `#RRGGBB` by `fraction`, in [0, 1], keeping its hue and as much chroma as fits."""
    rgb = bytes.fromhex(color[1:])
    max_channel = max(rgb)
    chroma = max_channel - min(rgb)
    darkened_max = max_channel * (1 - fraction)
    chroma_scale = darkened_max / chroma if chroma > darkened_max else 1
    channels = bytes(round(darkened_max - (max_channel - channel) * chroma_scale) for channel in rgb)
    return "#" + channels.hex().upper()


def calculate_contrast_ratio(first_color: str, second_color: str) -> float:
    darker, lighter = sorted(map(_calculate_luminance, (first_color, second_color)))
    return (lighter + 0.05) / (darker + 0.05)


def ensure_contrast(color: str, background: str = BACKGROUND_COLOR) -> str:
    """Return the lightest shade of `color` that is legible as text on the light `background`."""
    shades = (darken_color(color, step / DARKENING_STEP_COUNT) for step in range(DARKENING_STEP_COUNT + 1))
    return next(shade for shade in shades if calculate_contrast_ratio(shade, background) >= MIN_TEXT_CONTRAST)


def _calculate_luminance(color: str) -> float:
    """WCAG 2 relative luminance."""
    channels = [channel / 255 for channel in bytes.fromhex(color[1:])]
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4 for channel in channels
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)
