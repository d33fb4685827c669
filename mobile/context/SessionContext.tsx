import type { Account } from '@lotlap/domain';
import { createContext, type ReactNode, useEffect, useMemo, useReducer } from 'react';
import { Records } from '@/sync/records';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

export const TOKEN_KEY = 'session-token';

type SessionState = {
  restored: boolean;
  account: Account | null;
  /** The server ended it. */ expired: boolean;
};

type SessionAction =
  | { type: 'began'; account: Account }
  | { type: 'refreshed'; account: Account }
  | { type: 'ended'; expired: boolean };

function reduce(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'began':
      return { restored: true, account: action.account, expired: false };
    case 'refreshed':
      return JSON.stringify(state.account) === JSON.stringify(action.account)
        ? state
        : { ...state, account: action.account };
    case 'ended':
      return { restored: true, account: null, expired: action.expired };
  }
}

function createActions(
  { api, device, connection }: ReturnType<typeof useServices>,
  dispatch: (action: SessionAction) => void,
) {
  const records = new Records<Account>(device.storage, 'device');
  let userId: string | null = null;

  async function end(expired: boolean) {
    userId = null;
    connection.authorise(null);
    dispatch({ type: 'ended', expired });
    await device.secrets.remove(TOKEN_KEY);
  }

  const authorise = (token: string) => connection.authorise({ token, onRefused: () => void end(true) });

  function begin(account: Account) {
    userId = account.user.id;
    dispatch({ type: 'began', account });
  }

  return {
    async restore() {
      // A keychain restored from another phone's backup cannot be read, which only means signing in again.
      const [token, account] = await Promise.all([
        device.secrets.get(TOKEN_KEY),
        records.get('account'),
      ]).catch(() => []);
      if (!token || !account) return dispatch({ type: 'ended', expired: false });
      authorise(token);
      begin(account);
    },
    async signIn(email: string, code: string) {
      const { token } = await api.auth.verify(email, code);
      authorise(token);
      const account = await api.auth.account();
      await records.set('account', account);
      await device.secrets.set(TOKEN_KEY, token);
      begin(account);
    },
    async refresh() {
      const account = await api.auth.account();
      if (account.user.id !== userId) return account;
      dispatch({ type: 'refreshed', account });
      await records.set('account', account);
      return account;
    },
    async signOut() {
      // Offline, this device still forgets the token.
      if (connection.online) await Promise.allSettled([api.auth.signOut()]);
      await end(false);
    },
  };
}

const SessionContext = createContext<(SessionState & ReturnType<typeof createActions>) | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, dispatch] = useReducer(reduce, { restored: false, account: null, expired: false });
  const actions = useMemo(() => createActions(services, dispatch), [services]);
  useEffect(() => void actions.restore(), [actions]);
  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return state.restored ? <SessionContext value={value}>{children}</SessionContext> : null;
}

export const useSession = () => useRequired(SessionContext, 'SessionProvider');

/** For screens that exist only while someone is signed in. */
export function useAccount() {
  const { account } = useSession();
  if (!account) throw new Error('Nobody is signed in');
  return { ...account, isOwner: account.user.role === 'owner' };
}
