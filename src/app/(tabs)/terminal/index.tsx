export { TerminalScreen as default } from '@/features/terminal/terminal-screen';
