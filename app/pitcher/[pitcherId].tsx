export { PitcherDetailScreen as default } from '@/screens/pitcherDetail/PitcherDetailScreen';
