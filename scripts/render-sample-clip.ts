/** Renders `assets/sample/clip.mp4` from the sample artwork, and its HLS segments for `dev/`. Requires ffmpeg. */
import { execFileSync } from 'node:child_process';

const CLIP_PATH = 'assets/sample/clip.mp4';
const SEGMENT_DIRECTORY = 'dev/sample-stream/segments';

const SCENE_SLUGS = [
  'ringfall',
  'the-long-burn',
  'the-aphelion-hour',
  'fathom-song',
  'nine-miles-to-mercy',
  'last-train-to-umibe',
];
const SCENE_DURATION_SEC = 10;
const FRAME_RATE = 24;

/** Each language has an audio track with its own arpeggio, and a subtitle track. */
const TRACKS = [
  { language: 'eng', baseFrequencyHz: 55, noteDurationSec: 1 },
  { language: 'fra', baseFrequencyHz: 130, noteDurationSec: 0.4 },
];

function runFfmpeg(commandArguments: string[][]): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...commandArguments.flat()], { stdio: 'inherit' });
}

/** Pans by exactly one pixel per frame, which the encoder predicts at almost no cost. */
function createSceneFilter(inputIndex: number): string {
  const filters = [
    'format=yuv444p',
    `loop=${SCENE_DURATION_SEC * FRAME_RATE - 1}:1`,
    `setpts=N/${FRAME_RATE}/TB`,
    'crop=1024:576:n:72',
    'format=yuv420p',
  ];
  return `[${inputIndex}:v]${filters.join(',')}[scene${inputIndex}]`;
}

/** Harmonics 4, 5 and 6 of `baseFrequencyHz` form a major chord. */
function createAudioFilter({ language, baseFrequencyHz, noteDurationSec }: (typeof TRACKS)[number]): string {
  const frequency = `${baseFrequencyHz}*(4+mod(floor(t/${noteDurationSec}),3))`;
  const noteTime = `mod(t,${noteDurationSec})`;
  const envelope = `min(1,100*${noteTime})*pow(1-${noteTime}/${noteDurationSec},2)`;
  const durationSec = SCENE_SLUGS.length * SCENE_DURATION_SEC;
  return `aevalsrc='0.3*${envelope}*sin(2*PI*${frequency}*t)':s=24000:d=${durationSec}[${language}]`;
}

function renderClip(): void {
  const sceneLabels = SCENE_SLUGS.map((_, index) => `[scene${index}]`).join('');
  const filters = [
    ...SCENE_SLUGS.map((_, index) => createSceneFilter(index)),
    `${sceneLabels}concat=n=${SCENE_SLUGS.length}[video]`,
    ...TRACKS.map(createAudioFilter),
  ];
  runFfmpeg([
    ...SCENE_SLUGS.map((slug) => ['-framerate', `${FRAME_RATE}`, '-i', `assets/sample/backdrops/${slug}.webp`]),
    ...TRACKS.map(({ language }) => ['-i', `assets/sample/subtitles/${language}.vtt`]),
    ['-filter_complex', filters.join(';'), '-map', '[video]'],
    ...TRACKS.flatMap(({ language }, index) => [
      ['-map', `[${language}]`, `-metadata:s:a:${index}`, `language=${language}`],
      ['-map', `${SCENE_SLUGS.length + index}:s`, `-metadata:s:s:${index}`, `language=${language}`],
    ]),
    ['-c:v', 'libx264', '-crf', '25', '-r', `${FRAME_RATE}`, '-g', `${SCENE_DURATION_SEC * FRAME_RATE}`],
    ['-c:a', 'aac', '-b:a', '16k', '-c:s', 'mov_text', '-movflags', '+faststart', CLIP_PATH],
  ]);
}

function copySegment(streamSpecifier: string, name: string): void {
  runFfmpeg([
    ['-i', CLIP_PATH, '-map', `0:${streamSpecifier}`, '-c', 'copy'],
    ['-mpegts_copyts', '1', '-f', 'mpegts', `${SEGMENT_DIRECTORY}/${name}.mpegts`],
  ]);
}

renderClip();
copySegment('v', 'video');
TRACKS.forEach(({ language }, index) => copySegment(`a:${index}`, `audio-${language}`));
