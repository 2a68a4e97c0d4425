import { functionsUrl, LOOPBACK, PROJECT_ID, TEST_PORTS } from '@/dev/stack/settings';
import { auth } from '@/functions/src/core/firebase';

export const FUNCTIONS_URL = functionsUrl(TEST_PORTS);
export const urlOf = (service) => `http://${LOOPBACK}:${TEST_PORTS[service]}`;

function post(url, body, token?) {
  return fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  }).then((response) => response.json());
}

export async function eraseEverything() {
  const project = `emulator/v1/projects/${PROJECT_ID}`;
  await fetch(`${urlOf('firestore')}/${project}/databases/(default)/documents`, {
    method: 'DELETE',
  });
  await fetch(`${urlOf('auth')}/${project}/accounts`, { method: 'DELETE' });
}

const tokens = new WeakMap();

/** One token for each user object, so that it goes stale as a phone's would. */
export function idTokenOf(user) {
  if (!tokens.has(user)) {
    const signIn = `${urlOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;
    const session = auth
      .createCustomToken(user.id)
      .then((token) => post(signIn, { token, returnSecureToken: true }));
    tokens.set(
      user,
      session.then(({ idToken }) => idToken),
    );
  }
  return tokens.get(user);
}

/** Calls a function over HTTP. A refusal rejects with an Error whose message is its code. */
export async function callFunction(name, data, user?) {
  const { result, error } = await post(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    user && (await idTokenOf(user)),
  );
  if (error) throw Object.assign(new Error(error.details?.code ?? error.status), error.details);
  return result;
}

export const callAs = (user, action, input = {}) => callFunction('api', { action, input }, user);

/** The mail that an address has received, newest first. */
export async function mailTo(email) {
  const messages = await (await fetch(`${urlOf('mailbox')}/messages`)).json();
  return messages.filter((message) => message.to === email);
}

/** Runs an assertion until it holds: for what a trigger does a moment later. */
export async function eventually(check, attempts = 150) {
  try {
    return await check();
  } catch (error) {
    if (attempts === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 200));
    return eventually(check, attempts - 1);
  }
}
