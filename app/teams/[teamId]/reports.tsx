export {ReportsScreen as default} from '@/features/teams/team/ReportsScreen';
