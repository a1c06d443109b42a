import { randomUUID } from 'node:crypto';
import { readEmailedCode } from '../../../dev/mailbox';
import { getResponseErrors } from '../../../dev/syncServer/openApi';

export const PASSWORD = 'correct horse';

export const createEmail = () => `${randomUUID()}@example.com`;

/** A raw HTTP client that checks every response against openapi.json. */
export function createContractClient(serverUrl) {
  async function send(route, { token, body, query } = {}) {
    const [method, path] = route.split(' ');
    const search = new URLSearchParams(query);
    const response = await fetch(`${serverUrl}${path}?${search}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const result = { status: response.status, body: await response.json() };
    expect(getResponseErrors({ method, path }, result)).toEqual([]);
    return result;
  }

  async function authenticate(route, email) {
    const response = await send(route, { body: { email, password: PASSWORD } });
    return { ...response.body, email };
  }

  return {
    send,
    signUp: () => authenticate('POST /auth/signup', createEmail()),
    logIn: email => authenticate('POST /auth/login', email),
    readCode: email => readEmailedCode(serverUrl, email),
  };
}
