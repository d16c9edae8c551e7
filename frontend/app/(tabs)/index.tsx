export { TrainScreen as default } from '@/components/progress/TrainScreen';
