export { EventScreen as default } from '@/features/event/EventScreen';
