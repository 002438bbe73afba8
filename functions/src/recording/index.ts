export {checkAudioQuota} from './checkAudioQuota';
export {transcribeAudio} from './transcribeAudio';
