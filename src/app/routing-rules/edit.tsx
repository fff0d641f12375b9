export { RuleEditorScreen as default } from '@/features/routing-rules/editor/rule-editor-screen';
