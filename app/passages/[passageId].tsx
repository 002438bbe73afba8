export {PassageScreen as default} from '@/features/scripture/PassageScreen';
