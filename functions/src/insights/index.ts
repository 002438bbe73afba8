export {computeThemes} from './computeThemes';
export {computeThemesNightly} from './computeThemesNightly';
export {syncTeamThemes} from './syncTeamThemes';
