export { ProvidersScreen as default } from '@/features/provider/ProvidersScreen';
