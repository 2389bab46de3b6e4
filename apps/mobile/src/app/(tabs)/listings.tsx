export { ListingsScreen as default } from '@/features/listing/ListingsScreen';
