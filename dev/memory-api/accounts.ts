import {
  dealershipChangesSchema,
  emailSchema,
  newApiKeySchema,
  newUserSchema,
  parseOrRefuse,
  Refusal,
  WRONG_CODE_MESSAGE,
} from '@lotlap/domain';
import type { Api } from '@/api/types';
import { addressOf, find, newId, now, type Store, take } from './store.ts';

export function createSignIn({ users, dealership }: Store) {
  const mailed: { email: string; code: string; used: boolean }[] = [];
  const sessions = new Map<string | null, string>();
  const mailTo = (email: string) => mailed.filter((mail) => mail.email === parseOrRefuse(emailSchema, email));

  function userOf(token: string | null) {
    const user = users.find(({ id }) => id === sessions.get(token));
    if (!user) throw new Refusal('unauthorised', 'Sign in to continue');
    return user;
  }

  const auth = (token: () => string | null): Api['auth'] => ({
    async requestCode(typed) {
      const email = parseOrRefuse(emailSchema, typed);
      if (users.some((user) => user.email === email))
        mailed.push({ email, code: Math.random().toFixed(6).slice(2), used: false });
    },
    async verify(email, code) {
      const mail = mailTo(email).at(-1);
      const user = users.find((each) => each.email === mail?.email);
      if (!mail || !user || mail.used || mail.code !== code)
        throw new Refusal('unauthorised', WRONG_CODE_MESSAGE);
      mail.used = true;
      const session = { token: newId(), user };
      sessions.set(session.token, user.id);
      return session;
    },
    account: async () => ({ user: userOf(token()), dealership }),
    signOut: async () => void sessions.delete(token()),
  });

  return { auth, userOf, codesFor: (email: string) => mailTo(email).map(({ code }) => code) };
}

export function settingsApi({
  dealership,
  users,
  backgrounds,
  keys,
}: Store): Pick<Api, 'dealership' | 'staff' | 'backgrounds' | 'keys'> {
  const dealershipId = dealership.id;

  function requireAnotherOwner(id: string) {
    if (!users.some((user) => user.id !== id && user.role === 'owner'))
      throw new Refusal('conflict', 'A dealership needs an owner');
  }

  return {
    dealership: {
      update: async (changes) => Object.assign(dealership, parseOrRefuse(dealershipChangesSchema, changes)),
    },
    staff: {
      list: async () => users,
      async add(input) {
        const user = { ...parseOrRefuse(newUserSchema, input), id: newId(), dealershipId, createdAt: now() };
        if (users.some(({ email }) => email === user.email))
          throw new Refusal('conflict', `${user.email} already has an account`);
        users.push(user);
        return user;
      },
      async setRole(id, role) {
        if (role !== 'owner') requireAnotherOwner(id);
        return Object.assign(find(users, id, 'User'), { role });
      },
      async remove(id) {
        requireAnotherOwner(id);
        take(users, id, 'User');
      },
    },
    backgrounds: {
      list: async () => backgrounds,
      async add(name, file) {
        const receipt = { id: newId(), remoteKey: newId() };
        backgrounds.push({ ...receipt, dealershipId, name, thumbnailUrl: addressOf(file) });
        return receipt;
      },
      async remove(id) {
        take(backgrounds, id, 'Background');
        if (dealership.defaultBackgroundId === id) dealership.defaultBackgroundId = null;
      },
    },
    keys: {
      list: async () => keys,
      async create(name) {
        const key = {
          ...parseOrRefuse(newApiKeySchema, { name }),
          id: newId(),
          createdAt: now(),
          lastUsedAt: null,
        };
        keys.push(key);
        return { ...key, key: `lotlap_${newId()}` };
      },
      revoke: async (id) => take(keys, id, 'API key'),
    },
  };
}
