import { announceText } from '@/ui/announcements';
import { playErrorHaptic } from '@/ui/haptics';

export function announcePinError(message: string): void {
  playErrorHaptic();
  announceText(message);
}
