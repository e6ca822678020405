import axios from 'axios';
import {Refusal} from '../../../domain/refusal.js';
import {fromWire, toWire} from '../../../domain/wire.js';

const TIMEOUT = 20_000;
const WAITING_TIMEOUT = 40_000;

/** The server's API. A Refusal is its answer; any other error may be retried. */
export function createHttpApi(baseURL) {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT,
    headers: {'Content-Type': 'application/json'},
    transformRequest: body => JSON.stringify(body, toWire),
    transformResponse: json => JSON.parse(json, fromWire),
  });

  async function call(token, method, url, data, {headers, ...options} = {}) {
    const authorization = token && `Bearer ${token}`;
    try {
      const request = {method, url, data, headers: {...headers, authorization}};
      return (await client({...request, ...options})).data;
    } catch (error) {
      const refusal = error.response?.data?.error;
      const isRefusal = refusal?.code && refusal.code !== 'serverError';
      throw isRefusal ? Refusal.fromJSON(refusal) : error;
    }
  }

  return {
    about: () => call(null, 'get', '/health'),
    requestCode: body => call(null, 'post', '/auth/code', body),
    verify: body => call(null, 'post', '/auth/verify', body),
    signOut: token => call(token, 'post', '/auth/sign-out', {}),
    me: (token, {unless, signal} = {}) =>
      call(token, 'get', '/me', undefined, {
        params: {unless},
        signal,
        timeout: unless === undefined ? TIMEOUT : WAITING_TIMEOUT,
      }),
    savePreferences: (token, changes) => call(token, 'patch', '/me', changes),
    sync: (token, seniorId, body) =>
      call(token, 'post', `/seniors/${seniorId}/sync`, body),
    addSenior: (token, profile, key) =>
      call(token, 'post', '/seniors', profile, {
        headers: {'Idempotency-Key': key},
      }),
    invite: (token, seniorId, role) =>
      call(token, 'post', `/seniors/${seniorId}/invites`, {role}),
    acceptInvitation: (token, code) =>
      call(token, 'post', '/invites/accept', {code}),
  };
}
