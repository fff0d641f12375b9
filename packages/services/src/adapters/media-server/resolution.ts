// Either dimension qualifies: a 2.39:1 film in 1080p is 1920×804, and a 4:3 film is 1440×1080.
const RESOLUTIONS = [
  { name: '2160p', minWidthPx: 3600, minHeightPx: 2000 },
  { name: '1080p', minWidthPx: 1800, minHeightPx: 1000 },
  { name: '720p', minWidthPx: 1200, minHeightPx: 700 },
  { name: 'SD', minWidthPx: 1, minHeightPx: 1 },
];

export function getResolutionName(widthPx = 0, heightPx = 0): string | undefined {
  return RESOLUTIONS.find(({ minWidthPx, minHeightPx }) => widthPx >= minWidthPx || heightPx >= minHeightPx)?.name;
}
