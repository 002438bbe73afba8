import type {ReactElement} from 'react';
import {ListRow} from '@/components/ui/ListRow';
import {ListGroup} from '@/components/ui/Section';
import {useServices} from '@/context/services';
import {useSession} from '@/context/session';
import {useAction} from '@/context/useAction';
import {signInWithPassword} from '@/features/auth/authService';
import {TEST_PASSWORD} from '../emulatorSettings';
import {TEST_LOGINS} from '../testLogins';

export function LoginTools(): ReactElement {
  const {auth} = useServices().firebase;
  const session = useSession();
  const switchLogin = useAction(async (email: string) => {
    await session.end();
    await session.start(await signInWithPassword(auth, {email, password: TEST_PASSWORD}));
  }, 'Sign-in failed. Are the emulators running?');

  return (
    <ListGroup title="Switch login">
      {TEST_LOGINS.map(({email, displayName, description}) => (
        <ListRow
          key={email}
          icon="person"
          title={`${displayName} · ${description}`}
          subtitle={email}
          onPress={() => switchLogin.run(email)}
        />
      ))}
    </ListGroup>
  );
}
