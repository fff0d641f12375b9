export { SpeedLimitSheet as default } from '@/features/downloads/speed/speed-limit-sheet';
