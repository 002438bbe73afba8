export {LicensesScreen as default} from '@/features/settings/legal/LegalScreens';
