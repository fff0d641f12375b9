export { DeviceSheet as default } from '@/features/network/device-sheet';
