import { createFakeIdentities, type Identity } from './fakeIdentities';
import { createEmptyBackup, type FakeBackup } from './fakeRecords';
import type { Credentials } from '../../src/api/api';
import { ApiError } from '../../src/api/errors';

interface User {
  userId: string;
  phone?: string;
  google?: string;
  backup: FakeBackup;
}

interface Session {
  user: User;
  accessTokens: string[];
  previousRefreshToken: string | null;
  refreshToken: string;
}

export function createFakeAccounts(generateId: () => string, getCurrentTime: () => number) {
  const { verifyCredentials, ...phoneCodes } = createFakeIdentities(getCurrentTime);
  let users: User[] = [];
  let sessions: Session[] = [];

  const findUser = ({ kind, value }: Identity) => users.find((user) => user[kind] === value);

  function createUser({ kind, value }: Identity): User {
    const user = { userId: generateId(), [kind]: value, backup: createEmptyBackup() };
    users.push(user);
    return user;
  }

  function requireSession(accessToken: string): Session {
    const session = sessions.find(({ accessTokens }) => accessTokens.includes(accessToken));
    if (!session) throw new ApiError('unauthorized', 'accessToken is unknown or expired');
    return session;
  }
  const requireUser = (accessToken: string) => requireSession(accessToken).user;

  function issueTokens({ user, accessTokens, refreshToken }: Session) {
    const accessToken = generateId();
    accessTokens.push(accessToken);
    return { userId: user.userId, accessToken, refreshToken };
  }

  function getAccount(accessToken: string) {
    const { userId, phone = null, google } = requireUser(accessToken);
    return { userId, phone, googleLinked: google !== undefined };
  }

  return {
    ...phoneCodes,
    requireUser,
    getAccount,
    signIn(credentials: Credentials) {
      const identity = verifyCredentials(credentials);
      const session = {
        user: findUser(identity) ?? createUser(identity),
        accessTokens: [],
        previousRefreshToken: null,
        refreshToken: generateId(),
      };
      sessions.push(session);
      return issueTokens(session);
    },
    refreshTokens(token: string) {
      const session = sessions.find(({ refreshToken, previousRefreshToken }) =>
        [refreshToken, previousRefreshToken].includes(token),
      );
      if (!session) throw new ApiError('invalid_refresh_token', 'refreshToken is unknown');
      if (token === session.refreshToken) {
        session.previousRefreshToken = token;
        session.refreshToken = generateId();
      }
      return issueTokens(session);
    },
    signOut(accessToken: string) {
      const current = requireSession(accessToken);
      sessions = sessions.filter((session) => session !== current);
    },
    signOutOthers(accessToken: string) {
      const current = requireSession(accessToken);
      sessions = sessions.filter((session) => session === current || session.user !== current.user);
    },
    linkIdentity(accessToken: string, credentials: Credentials) {
      const user = requireUser(accessToken);
      const identity = verifyCredentials(credentials);
      if ((findUser(identity) ?? user) !== user) {
        const code = identity.kind === 'phone' ? 'phone_in_use' : 'google_account_in_use';
        throw new ApiError(code, 'the identity belongs to another account');
      }
      user[identity.kind] = identity.value;
      return getAccount(accessToken);
    },
    deleteAccount(accessToken: string) {
      const deletedUser = requireUser(accessToken);
      users = users.filter((user) => user !== deletedUser);
      sessions = sessions.filter(({ user }) => user !== deletedUser);
    },
    expireAccessTokens() {
      for (const session of sessions) session.accessTokens = [];
    },
  };
}
