export { StartScreen as default } from '@/components/create/StartScreen';
