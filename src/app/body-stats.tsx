export { BodyStatsScreen as default } from '@/screens/body-stats/body-stats-screen';
