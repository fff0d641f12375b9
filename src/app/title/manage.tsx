export { ManageSheet as default } from '@/features/title-management/manage-sheet';
