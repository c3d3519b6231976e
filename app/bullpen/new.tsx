export { BullpenSetupScreen as default } from '@/screens/setup/SetupScreen';
