export { NewGameScreen as default } from '@/screens/setup/SetupScreen';
