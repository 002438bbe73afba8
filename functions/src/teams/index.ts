export {rotateInviteCode} from './inviteCodes';
export {joinTeam} from './joinTeam';
export {allowRejoin, leaveTeam, promoteLeader, removeMember} from './membership';
export {removeComment, removeSharedEntry, reportContent, resolveReport} from './moderation';
export {createTeam, deleteTeam, renameTeam} from './teamLifecycle';
export {cleanUpSharedEntry, cleanUpTeam, recountSharedEntry, syncMemberName} from './triggers';
