const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a line break after each `/`, `:` and `@` in `image`, which has no spaces and would otherwise break anywhere. */
export function formatImageName(image: string): string {
  return image.replaceAll(/[/:@]/g, (separator) => separator + ZERO_WIDTH_SPACE);
}
