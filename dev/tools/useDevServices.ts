import {useServices} from '@/context/services';
import type {DevServices} from '../devServices';

/** The dev tools render only under the dev entry point, which provides DevServices. */
export function useDevServices(): DevServices {
  return useServices() as DevServices;
}
