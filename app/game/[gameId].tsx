export { LiveGameScreen as default } from '@/screens/liveGame/LiveGameScreen';
