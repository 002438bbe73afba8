import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {addCalendarDays, type CalendarDate, toCalendarDate} from '../dates/calendarDate';
import type {EntryKind, EntryStatus} from '../entries/entryTypes';

/** An entry is eligible once more than this many calendar days have passed since each event. */
const CREATION_COOLDOWN_DAYS = 14;
const RESURFACING_COOLDOWN_DAYS = 30;
const RECENT_DREAM_MAX_AGE_DAYS = 90;

const STATUS_MULTIPLIERS: Record<EntryStatus, number> = {
  needs_prayer: 2,
  in_progress: 1.5,
  fulfilled: 0.5,
};

interface ResurfacingHistory {
  createdAt: number;
  lastResurfacedAt: number | null;
}

export interface ResurfacingCandidate extends ResurfacingHistory {
  kind: EntryKind;
  status: EntryStatus;
}

interface WeightedCandidate<Candidate> {
  candidate: Candidate;
  ageDays: number;
  weight: number;
}

interface DrawOptions {
  now: number;
  /** Counts the journal's draws from 0. Even draws are check-ins. */
  drawIndex: number;
  /** Uniform in [0, 1). */
  randomValue: number;
}

/** Numbers local days consecutively. `differenceInCalendarDays` is too slow to run per entry. */
function getLocalDayNumber(time: number): number {
  const offsetMs = new Date(time).getTimezoneOffset() * millisecondsInMinute;
  return Math.floor((time - offsetMs) / millisecondsInDay);
}

function weighEligibleCandidates<Candidate extends ResurfacingCandidate>(
  candidates: Candidate[],
  now: number,
): WeightedCandidate<Candidate>[] {
  const todayNumber = getLocalDayNumber(now);
  const eligible: WeightedCandidate<Candidate>[] = [];
  for (const candidate of candidates) {
    const {createdAt, lastResurfacedAt, status} = candidate;
    const ageDays = todayNumber - getLocalDayNumber(createdAt);
    const idleDays =
      lastResurfacedAt === null ? ageDays : todayNumber - getLocalDayNumber(lastResurfacedAt);
    if (ageDays <= CREATION_COOLDOWN_DAYS) continue;
    if (lastResurfacedAt !== null && idleDays <= RESURFACING_COOLDOWN_DAYS) continue;
    eligible.push({candidate, ageDays, weight: idleDays * STATUS_MULTIPLIERS[status]});
  }
  return eligible;
}

function getCheckInPool<Candidate extends ResurfacingCandidate>(
  eligible: WeightedCandidate<Candidate>[],
): WeightedCandidate<Candidate>[] {
  const dreams = eligible.filter(
    ({candidate}) => candidate.kind === 'dream' && candidate.status !== 'fulfilled',
  );
  const recentDreams = dreams.filter(({ageDays}) => ageDays <= RECENT_DREAM_MAX_AGE_DAYS);
  return [recentDreams, dreams].find((pool) => pool.length > 0) ?? eligible;
}

function drawByWeight<Candidate>(
  pool: WeightedCandidate<Candidate>[],
  randomValue: number,
): Candidate | null {
  let remainingWeight = randomValue * pool.reduce((sum, {weight}) => sum + weight, 0);
  for (const {candidate, weight} of pool) {
    remainingWeight -= weight;
    if (remainingWeight < 0) return candidate;
  }
  return null;
}

/** Returns null when no candidate is eligible. */
export function selectResurfacedEntry<Candidate extends ResurfacingCandidate>(
  candidates: Candidate[],
  {now, drawIndex, randomValue}: DrawOptions,
): Candidate | null {
  const eligible = weighEligibleCandidates(candidates, now);
  const isCheckIn = drawIndex % 2 === 0;
  return drawByWeight(isCheckIn ? getCheckInPool(eligible) : eligible, randomValue);
}

/** Returns the first day on which `selectResurfacedEntry` can pick the entry. */
export function getEligibleDate({createdAt, lastResurfacedAt}: ResurfacingHistory): CalendarDate {
  const afterCreation = addCalendarDays(toCalendarDate(createdAt), CREATION_COOLDOWN_DAYS + 1);
  if (lastResurfacedAt === null) return afterCreation;
  const afterResurfacing = addCalendarDays(
    toCalendarDate(lastResurfacedAt),
    RESURFACING_COOLDOWN_DAYS + 1,
  );
  return afterResurfacing > afterCreation ? afterResurfacing : afterCreation;
}
