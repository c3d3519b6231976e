export { BullpenScreen as default } from '@/screens/bullpen/BullpenScreen';
