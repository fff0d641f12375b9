export { ProfileEditorSheet as default } from '@/features/profiles/profile-editor-sheet';
