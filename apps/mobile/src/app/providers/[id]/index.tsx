export { ProviderScreen as default } from '@/features/provider/ProviderScreen';
