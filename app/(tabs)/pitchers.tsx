export { PitchersScreen as default } from '@/screens/pitchers/PitchersScreen';
