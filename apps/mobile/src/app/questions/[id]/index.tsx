export { ThreadScreen as default } from '@/features/question/ThreadScreen';
