import type {Documents, PickedDocument} from '@/lib/device/documents';

export interface FakeDocuments extends Documents {
  /** What the picker returns. Null cancels it. */
  pickedDocument: PickedDocument | null;
  sharedDocuments: Parameters<Documents['shareDocument']>[0][];
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    pickedDocument: null,
    sharedDocuments: [],
    pickDocument: async () => documents.pickedDocument,
    shareDocument: async (document) => void documents.sharedDocuments.push(document),
  };
  return documents;
}
