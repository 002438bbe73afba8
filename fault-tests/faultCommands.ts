import {millisecondsInDay} from 'date-fns/constants';
import {reconcileShares} from '@/features/teams/storage/shareReconciliation';
import {deleteDocumentTree, getListenerView, sendNextWrite} from './firestoreModel';
import {type Command, listServerShares, UIDS} from './simulation';

const QUEUE_TIMEOUT_MS = 10_000;

/** What the server, the network and the phone do. */
export const FAULT_COMMANDS = {
  removeAsLeader({phone: {journal, firestore}, shares}, choice) {
    const serverShares = listServerShares(firestore.documents, journal.uid);
    const share = serverShares[choice % serverShares.length];
    if (!share) return;
    shares.delete(share.id);
    deleteDocumentTree(firestore, `sharedEntries/${share.id}`);
  },
  receiveSnapshot: ({phone: {journal, firestore}}) =>
    reconcileShares(journal, listServerShares(getListenerView(firestore), journal.uid)),
  deliverReply: ({phone}) => sendNextWrite(phone.firestore, 'reply'),
  loseReply: ({phone}) => sendNextWrite(phone.firestore, 'lostReply'),
  refuseWrite: ({phone}) => sendNextWrite(phone.firestore, 'refusal'),
  exceedTimeout: () => jest.advanceTimersByTime(QUEUE_TIMEOUT_MS),
  changeConnectivity: ({phone}, choice) => phone.setIsOnline(choice % 3 > 0),
  jumpClock: ({phone}, choice) =>
    phone.clock.setTime(Date.now() + ((choice % 800) - 400) * millisecondsInDay),
  restart: ({phone}) => phone.restart(),
  switchAccount: ({phone}) => phone.signIn(phone.journal.uid === UIDS[0] ? UIDS[1] : UIDS[0]),
} satisfies Record<string, Command>;
