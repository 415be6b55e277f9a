export { SplitScreen as default } from '@/screens/onboarding/split-screen';
