export { SubtitlesScreen as default } from '@/features/subtitles/subtitles-screen';
