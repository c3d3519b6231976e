export { PitchLogScreen as default } from '@/screens/pitchLog/PitchLogScreen';
