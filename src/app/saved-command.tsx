export { CommandEditorScreen as default } from '@/features/terminal/saved-commands/command-editor-screen';
