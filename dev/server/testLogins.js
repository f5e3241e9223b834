import {
  selectUser,
  selectUserBySubject,
  updateUserProfile,
  updateUserRole,
} from '@curbloop/server/db/accounts/users.js';
import { createSession } from '@curbloop/server/services/accounts/sessions.js';
import { recordPoints } from '@curbloop/server/services/points.js';
import { runInTransaction } from '@curbloop/server/services/transaction.js';

const SUBJECT_PREFIX = 'test-login:';

/** The demo accounts on the sign-in page. */
export const DEMO_LOGINS = [
  {
    login: 'demo-new-driver',
    displayName: 'Demo New Driver',
    description: 'Starts at the tutorial with 0 points',
  },
  {
    login: 'demo-seeker',
    displayName: 'Demo Seeker',
    description: 'Has points and a vehicle',
    initialPoints: 250,
    tutorialDone: true,
  },
  {
    login: 'demo-leaver',
    displayName: 'Demo Leaver',
    description: 'Has a vehicle, ready to offer a spot',
    tutorialDone: true,
  },
  {
    login: 'demo-host',
    displayName: 'Demo Host',
    description: 'Rents out driveways',
    tutorialDone: true,
  },
  {
    login: 'demo-moderator',
    displayName: 'Demo Moderator',
    description: 'Can use the staff site',
    role: 'admin',
    tutorialDone: true,
  },
];

export function getTestSubject(login) {
  return `${SUBJECT_PREFIX}${login}`;
}

export function getTestLogin(authSubject) {
  return authSubject.slice(SUBJECT_PREFIX.length);
}

/** Signs in a test login. `initialPoints`, `displayName` and `tutorialDone` set up a new account. */
export function signInTestLogin(
  context,
  { login, role, initialPoints, displayName, tutorialDone },
) {
  const authSubject = getTestSubject(login);
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await db.execute('SELECT pg_advisory_xact_lock(hashtext($1))', [authSubject]);
    const isNewAccount = !(await selectUserBySubject(db, authSubject));
    const session = await createSession(transaction, { authSubject, loginName: login });
    const userId = session.user.id;

    if (isNewAccount) await updateUserProfile(db, userId, { displayName, tutorialDone });
    if (isNewAccount && initialPoints) {
      await recordPoints(transaction, {
        userId,
        delta: initialPoints,
        reason: 'adjustment',
        refId: userId,
      });
    }
    if (role) await updateUserRole(db, authSubject, role);
    return { ...session, user: { ...session.user, ...(await selectUser(db, userId)) } };
  });
}
