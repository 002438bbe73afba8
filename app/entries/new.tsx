export {NewEntryScreen as default} from '@/features/editor/NewEntryScreen';
