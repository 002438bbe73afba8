export {DeletedEntriesScreen as default} from '@/features/entries/DeletedEntriesScreen';
