export {ResurfacingScreen as default} from '@/features/resurfacing/ResurfacingScreen';
