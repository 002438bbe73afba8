export {EntryDetailScreen as default} from '@/features/entries/EntryDetailScreen';
