export {TeamThemeScreen as default} from '@/features/insights/TeamThemeScreen';
