export { QuestionListScreen as default } from '@/features/question/QuestionListScreen';
