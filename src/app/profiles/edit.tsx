export { ProfileEditorScreen as default } from '@/features/profiles/profile-editor-screen';
