export {DayOneImportScreen as default} from '@/features/backup/ImportScreen';
