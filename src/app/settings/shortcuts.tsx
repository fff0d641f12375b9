export { ShortcutsScreen as default } from '@/features/appearance/layout/shortcuts-screen';
