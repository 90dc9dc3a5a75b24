"""Makes the bank's colour legible, with the same steps as the app."""

# The darkest surface that text in the bank's colour appears on.
BACKGROUND_COLOR = "#D8D6CF"
MIN_TEXT_CONTRAST = 4.5
DARKENING_STEP_COUNT = 50


def darken_color(color: str, fraction: float) -> str:
    """Scale each channel of `#RRGGBB` toward black. `fraction` is in [0, 1]."""
    return "#" + bytes(round(channel * (1 - fraction)) for channel in bytes.fromhex(color[1:])).hex().upper()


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
