export {FulfilledEntryListScreen as default} from '@/features/followUps/FulfilledEntryListScreen';
