export { LockDeviceScreen as default } from '@/features/family/owner/lock-device-screen';
