export { ClassifiedsScreen as default } from '@/features/classified/ClassifiedsScreen';
