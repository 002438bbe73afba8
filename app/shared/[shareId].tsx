export {SharedEntryScreen as default} from '@/features/teams/sharedEntry/SharedEntryScreen';
