export { BodyWeightScreen as default } from '@/screens/body-weight/body-weight-screen';
