import {z} from 'zod';
import {createLineSchema} from '../text/textSchemas';
import {inviteCodeSchema} from './inviteCode';
import {MAX_TEAM_NAME_LENGTH} from './limits';
import {reportFormSchema} from './report';

/** One path segment: a slash would address another document, and Firestore reserves `__x__`. */
const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

export const teamNameFormSchema = z.object({
  name: createLineSchema(MAX_TEAM_NAME_LENGTH, 'Give your team a name.'),
});

export const createTeamRequestSchema = teamNameFormSchema.extend({requestId: documentIdSchema});
export const joinTeamRequestSchema = z.object({inviteCode: inviteCodeSchema});
export const teamRequestSchema = z.object({teamId: documentIdSchema});
export const renameTeamRequestSchema = teamRequestSchema.extend(teamNameFormSchema.shape);
export const memberRequestSchema = teamRequestSchema.extend({memberId: documentIdSchema});
export const shareRequestSchema = z.object({shareId: documentIdSchema});
export const commentRequestSchema = shareRequestSchema.extend({commentId: documentIdSchema});
export const resolveReportRequestSchema = teamRequestSchema.extend({reportId: documentIdSchema});
export const reportRequestSchema = shareRequestSchema.extend({
  ...reportFormSchema.shape,
  commentId: documentIdSchema.nullable().default(null),
});
