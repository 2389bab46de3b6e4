export { EventsScreen as default } from '@/features/event/EventsScreen';
