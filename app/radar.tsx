export { RadarScreen as default } from '@/screens/radar/RadarScreen';
