export {JoinTeamScreen as default} from '@/features/teams/JoinTeamScreen';
