export { GuidesScreen as default } from '@/features/guide/GuidesScreen';
