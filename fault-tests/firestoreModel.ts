import {FirebaseError} from 'firebase/app';
import type {MediaStore} from '@/lib/mediaStore';

type Fields = Record<string, unknown>;
export type Documents = Map<string, Fields>;

interface Mutation {
  type: 'set' | 'update' | 'delete';
  path: string;
  fields?: Fields;
}

export interface PendingWrite {
  uid: string;
  mutations: Mutation[];
  resolve(): void;
  reject(error: Error): void;
}

/** The server's documents, and the SDK's write queues: ordered, per user and only in memory. */
export interface FirestoreModel {
  authUid: string;
  documents: Documents;
  tombstones: Set<string>;
  pendingWrites: PendingWrite[];
  /** Every write that the app has handed to the SDK. */
  writeLog: PendingWrite[];
}

export function createFirestoreModel(authUid: string): FirestoreModel {
  return {authUid, documents: new Map(), tombstones: new Set(), pendingWrites: [], writeLog: []};
}

function createRefusal(): FirebaseError {
  return new FirebaseError('permission-denied', 'refused by the model');
}

function applyMutation(documents: Documents, {type, path, fields = {}}: Mutation): void {
  const current = documents.get(path);
  if (type === 'delete') documents.delete(path);
  else if (type === 'set') documents.set(path, {...current, ...fields});
  else if (current) {
    const {'snapshot.status': status, ...topLevelFields} = fields;
    const statusChange = status ? {snapshot: {...(current.snapshot as Fields), status}} : {};
    documents.set(path, {...current, ...topLevelFields, ...statusChange});
  }
}

/** The existence checks of firestore.rules. */
function isAllowed(model: FirestoreModel, {type, path}: Mutation): boolean {
  if (!path.startsWith('sharedEntries/')) return true;
  const sharePath = path.split('/').slice(0, 2).join('/');
  if (type === 'delete' || model.documents.has(sharePath)) return true;
  return type === 'set' && path === sharePath && !model.tombstones.has(sharePath);
}

/** Deletes `path`, with what the cleanup trigger does. */
export function deleteDocumentTree(model: FirestoreModel, path: string): void {
  if (model.documents.delete(path)) model.tombstones.add(path);
  for (const childPath of model.documents.keys()) {
    if (childPath.startsWith(`${path}/`)) model.documents.delete(childPath);
  }
}

/** After a lost reply the write stays at the head of its queue, and the SDK sends it again. */
export function sendNextWrite(
  model: FirestoreModel,
  outcome: 'reply' | 'lostReply' | 'refusal',
): void {
  const write = model.pendingWrites.find(({uid}) => uid === model.authUid);
  if (!write) return;

  const isAccepted =
    outcome !== 'refusal' && write.mutations.every((mutation) => isAllowed(model, mutation));
  for (const mutation of isAccepted ? write.mutations : []) {
    if (mutation.type === 'delete') deleteDocumentTree(model, mutation.path);
    else applyMutation(model.documents, mutation);
  }
  if (outcome === 'lostReply') return;

  model.pendingWrites.splice(model.pendingWrites.indexOf(write), 1);
  if (isAccepted) write.resolve();
  else write.reject(createRefusal());
}

/** What a listener sees: the server's documents with the user's pending writes applied. */
export function getListenerView(model: FirestoreModel): Documents {
  const documents = new Map(model.documents);
  for (const {mutations} of model.pendingWrites.filter(({uid}) => uid === model.authUid)) {
    for (const mutation of mutations) applyMutation(documents, mutation);
  }
  return documents;
}

interface Reference {
  model: FirestoreModel;
  path: string;
}

function enqueueWrite(
  model: FirestoreModel,
  mutations: Mutation[],
  uid = model.authUid,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const write = {uid, mutations, resolve, reject};
    model.pendingWrites.push(write);
    model.writeLog.push(write);
  });
}

function createBatch(model: FirestoreModel, mutations: Mutation[] = []): object {
  const createStep =
    (type: Mutation['type']) =>
    ({path}: Reference, fields: Fields) =>
      createBatch(model, [...mutations, {type, path, fields}]);
  return {
    set: createStep('set'),
    update: createStep('update'),
    commit: () => enqueueWrite(model, mutations),
  };
}

function createWriteFunction(
  type: Mutation['type'],
): (reference: Reference, fields?: Fields) => Promise<void> {
  return ({model, path}, fields) => enqueueWrite(model, [{type, path, fields}]);
}

/** Reads when it starts and commits through the write queue, so the commit can land late. */
async function runTransaction(
  model: FirestoreModel,
  update: (transaction: object) => Promise<void>,
): Promise<void> {
  const uid = model.authUid;
  const mutations: Mutation[] = [];
  await update({
    async get({path}: Reference) {
      // As in firestore.rules, only its owner reads a profile.
      if (path !== `users/${uid}`) throw createRefusal();
      return {data: () => model.documents.get(path)};
    },
    set: ({path}: Reference, fields: Fields) => mutations.push({type: 'set', path, fields}),
  });
  await enqueueWrite(model, mutations, uid);
}

/** Stores each upload as a document, so that it meets the same faults as a Firestore write. */
export function createMediaStoreModel(model: FirestoreModel): MediaStore {
  return {
    put: ({name}) => enqueueWrite(model, [{type: 'set', path: name}]).then(() => name),
    getUrl: async (storagePath) => storagePath,
    remove: (storagePath) => enqueueWrite(model, [{type: 'delete', path: storagePath}]),
  };
}

/** Replaces `firebase/firestore`. A FirestoreModel stands for the `Firestore` instance. */
export const firestoreModule = {
  doc: (parent: FirestoreModel | Reference, ...segments: string[]): Reference =>
    'path' in parent
      ? {model: parent.model, path: [parent.path, ...segments].join('/')}
      : {model: parent, path: segments.join('/')},
  setDoc: createWriteFunction('set'),
  updateDoc: createWriteFunction('update'),
  deleteDoc: createWriteFunction('delete'),
  writeBatch: createBatch,
  runTransaction,
  serverTimestamp: (): number => Date.now(),
  Timestamp: {fromMillis: (time: number): object => ({toMillis: () => time})},
};
