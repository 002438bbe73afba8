export {EditEntryScreen as default} from '@/features/editor/EditEntryScreen';
