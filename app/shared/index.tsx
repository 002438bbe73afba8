export {OwnSharesScreen as default} from '@/features/teams/sharing/OwnSharesScreen';
