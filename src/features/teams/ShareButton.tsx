import type {Entry} from '@/lib/database/schema/journal';
export function ShareButton(_props: {entry: Entry}): null {
  return null;
}
