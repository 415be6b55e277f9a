export { WeekScreen as default } from '@/screens/week/week-screen';
