import type {Documents} from '@/lib/device/documents';
import {expoDocuments} from '@/lib/device/expoDocuments';

/** The picker works in a browser, and a download stands in for the share sheet. */
export const browserDocuments: Documents = {
  ...expoDocuments,
  async shareDocument({uri, name}) {
    Object.assign(document.createElement('a'), {href: uri, download: name}).click();
  },
};
