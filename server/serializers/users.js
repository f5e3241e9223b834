import { calculateLevel, calculateSpendablePoints } from '@curbloop/domain/points.js';

/** A user as they see themselves. `user` has the fields of `selectSessionUser`. */
export function serializeUser(user) {
  return {
    id: user.id,
    authSubject: user.authSubject,
    displayName: user.displayName,
    xp: user.xp,
    level: calculateLevel(user.xp),
    points: user.points,
    spendablePoints: calculateSpendablePoints(user),
    tutorialDone: user.tutorialDone,
    pushToken: user.pushToken,
    hostPayoutAccountId: user.hostPayoutAccountId,
    role: user.role,
    isSuspended: user.suspendedAt !== null,
    createdAt: user.createdAt,
  };
}

export function serializeSession({ accessToken, refreshToken, user }) {
  return { accessToken, refreshToken, user: serializeUser(user) };
}
