import type {Entry} from '@/lib/database/schema/journal';
export function ShareStatus(_props: {entry: Entry}): null {
  return null;
}
