const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(color: string, offset: number): number {
  return Number.parseInt(color.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Returns the opaque result of drawing `foreground` with `alpha` (0 to 1) over `background`. Colours are `#RRGGBB`. */
export function blendColors(foreground: string, background: string, alpha: number): string {
  const channels = CHANNEL_OFFSETS.map(
    (offset) => parseChannel(foreground, offset) * alpha + parseChannel(background, offset) * (1 - alpha),
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Converts `#RRGGBB` to `#RRGGBBAA`; `alpha` is 0 to 1. */
export function addAlpha(color: string, alpha: number): string {
  return `${color}${formatChannel(alpha * 255)}`;
}
