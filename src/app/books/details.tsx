export { BookScreen as default } from '@/features/books/book-screen';
