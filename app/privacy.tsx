export {PrivacyPolicyScreen as default} from '@/features/settings/legal/LegalScreens';
