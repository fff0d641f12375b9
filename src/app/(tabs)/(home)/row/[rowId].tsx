export { RowScreen as default } from '@/features/home/row-screen';
