export { EmergencyScreen as default } from '@/features/glossary/EmergencyScreen';
