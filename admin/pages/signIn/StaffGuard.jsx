import { useSyncExternalStore } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { useLocation } from 'react-router';
import { signOut } from '../../api/signIn.js';
import { getTokens, subscribeToTokens } from '../../api/tokenStore.js';
import { Button } from '../../components/controls/Button.jsx';
import { QueryView } from '../../components/feedback/QueryView.jsx';
import { StateMessage } from '../../components/feedback/StateMessage.jsx';
import { SiteLayout } from '../../components/layout/SiteLayout.jsx';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { SignInCard } from './SignInCard.jsx';
import { SignInPage } from './SignInPage.jsx';

function AccessRefusal({ user }) {
  const cause = user.isSuspended ? 'is suspended' : "doesn't have staff access";
  return (
    <StateMessage
      Icon={IoLockClosedOutline}
      title="This site is for Curbloop staff"
      message={`You're signed in as ${user.displayName}, and that account ${cause}.`}
    >
      {!user.isSuspended && (
        <p className="secondary-text">
          Joining the team? Send this ID to whoever runs Curbloop.
          <code className="account-id">{user.authSubject}</code>
        </p>
      )}
      <Button onClick={signOut}>Sign out</Button>
    </StateMessage>
  );
}

/** Shows the site to an admin. The server checks the role again on each request. */
export function StaffGuard() {
  const { pathname, search } = useLocation();
  const isSignedIn = useSyncExternalStore(subscribeToTokens, () => getTokens() !== null);
  const userQuery = useApiQuery('/me', { enabled: isSignedIn });
  const user = userQuery.data;

  if (!isSignedIn) return <SignInPage returnPath={`${pathname}${search}`} />;
  if (user?.role === 'admin' && !user.isSuspended) return <SiteLayout user={user} />;
  return (
    <SignInCard>
      <QueryView query={userQuery}>{() => <AccessRefusal user={user} />}</QueryView>
    </SignInCard>
  );
}
