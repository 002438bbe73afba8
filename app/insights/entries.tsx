export {InsightEntriesScreen as default} from '@/features/insights/InsightEntriesScreen';
