import {getRecomputeDelayMs} from '@hitherto/domain/insights/recomputeSchedule';
import {type TeamThemes, teamThemesSchema} from '@hitherto/domain/insights/teamThemes';
import {doc} from 'firebase/firestore';
import {useCallback} from 'react';
import {useServices} from '@/context/services';
import {showToast} from '@/context/toast';
import {type Action, useAction} from '@/context/useAction';
import {listenToDocument} from '@/features/teams/firestore/listeners';
import {type ListenerResult, useListener} from '@/features/teams/hooks/useListener';
import {callFunction, getRefusalReason} from '@/lib/firebase/callFunction';
import {describeRefreshDelay} from './insightsText';

const UNCOMPUTED_THEMES = teamThemesSchema.parse({});

/** Themes are not stored on the phone, so that an unshared entry's words do not stay there. */
export function useTeamThemes(teamId: string): ListenerResult<TeamThemes> {
  return useListener(
    useCallback(
      (firestore, observer) =>
        listenToDocument(doc(firestore, 'themes', teamId), teamThemesSchema, {
          ...observer,
          onData: (themes) => observer.onData(themes ?? UNCOMPUTED_THEMES),
        }),
      [teamId],
    ),
  );
}

/** The server enforces the hourly limit; `requestedAt` only words its refusal. */
export function useTeamThemesRefresh(teamId: string, requestedAt: number | null): Action<[]> {
  const {firebase, connectivity, clock} = useServices();

  function describeFailure(error: unknown): string {
    if (getRefusalReason(error) !== 'rate_limited') return 'That didn’t refresh. Please try again.';
    const delayMs = getRecomputeDelayMs(requestedAt, clock.getTime());
    return delayMs > 0 ? describeRefreshDelay(delayMs) : 'Themes can be refreshed once an hour.';
  }

  return useAction(
    async () => {
      if (!connectivity.isOnline()) return showToast({message: "You're offline", tone: 'error'});
      await callFunction(firebase.functions, 'computeThemes', {teamId});
      showToast({message: 'Themes are up to date'});
    },
    (error) => showToast({message: describeFailure(error), tone: 'error'}),
  );
}
