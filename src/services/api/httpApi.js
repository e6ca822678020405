import axios from 'axios';
import {Refusal} from '../../../domain/refusal.js';
import {fromWire, toWire} from '../../../domain/wire.js';

const TIMEOUT = 20_000;
const WAITING_TIMEOUT = 40_000;
const UPLOAD_TIMEOUT = 120_000;

/** The server's API. A Refusal is its answer; any other error may be retried. */
export function createHttpApi(baseURL) {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT,
    headers: {'Content-Type': 'application/json'},
    transformRequest: body =>
      body instanceof ArrayBuffer ? body : JSON.stringify(body, toWire),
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

  const get = (token, url, query) => {
    const params = JSON.parse(JSON.stringify(query ?? {}, toWire));
    return call(token, 'get', url, undefined, {params});
  };
  const postOnce = (token, url, body, key) =>
    call(token, 'post', url, body, {headers: {'Idempotency-Key': key}});

  return {
    about: () => call(null, 'get', '/health'),
    requestCode: body => call(null, 'post', '/auth/code', body),
    verify: body => call(null, 'post', '/auth/verify', body),
    signOut: token => call(token, 'post', '/auth/sign-out', {}),
    putBackAccount: body => call(null, 'post', '/auth/put-back', body),
    me: (token, {unless, sentAt, signal} = {}) =>
      call(token, 'get', '/me', undefined, {
        params: {unless, sentAt: toWire('sentAt', sentAt)},
        signal,
        timeout: unless === undefined ? TIMEOUT : WAITING_TIMEOUT,
      }),
    savePreferences: (token, changes) => call(token, 'patch', '/me', changes),
    sync: (token, seniorId, body) =>
      call(token, 'post', `/seniors/${seniorId}/sync`, body),
    putBack: (token, seniorId, body) =>
      call(token, 'post', `/seniors/${seniorId}/put-back`, body),
    addSenior: (token, profile, key) =>
      postOnce(token, '/seniors', profile, key),
    invite: (token, seniorId, role) =>
      call(token, 'post', `/seniors/${seniorId}/invites`, {role}),
    previewInvitation: (token, code) =>
      call(token, 'post', '/invites/preview', {code}),
    acceptInvitation: (token, code, keep) =>
      call(token, 'post', '/invites/accept', {code, keep}),
    removeMember: (token, seniorId, userId) =>
      call(token, 'delete', `/seniors/${seniorId}/members/${userId}`),
    removeSenior: (token, seniorId) =>
      call(token, 'delete', `/seniors/${seniorId}`),
    deleteAccount: token => call(token, 'delete', '/me'),
    readings: (token, seniorId, cursor) =>
      get(token, `/seniors/${seniorId}/readings`, {cursor}),
    milestones: (token, seniorId, cursor) =>
      get(token, `/seniors/${seniorId}/milestones`, {cursor}),
    async allDoses(token, seniorId, {from, to}) {
      const items = [];
      let cursor;
      do {
        const page = await get(token, `/seniors/${seniorId}/doses`, {
          from,
          to: new Date(to),
          cursor,
        });
        items.push(...page.items);
        cursor = page.next;
      } while (cursor);
      return {items};
    },
    medicineInfo: (token, query) => get(token, '/medicine-info', query),
    places: (token, q) => get(token, '/places', {q}),
    /** Null until the caretaker has set up a profile. */
    myCaretaker: token =>
      get(token, '/caretakers/me').catch(error => {
        if (error.code === 'notFound') return null;
        throw error;
      }),
    saveCaretaker: (token, profile) =>
      call(token, 'put', '/caretakers/me', profile),
    uploadPhoto: (token, bytes) =>
      call(token, 'put', '/caretakers/me/photo', bytes, {
        headers: {'Content-Type': 'image/jpeg'},
        timeout: UPLOAD_TIMEOUT,
      }),
    caretakers: (token, seniorId, {services, ...search}, cursor) =>
      get(token, `/seniors/${seniorId}/caretakers`, {
        ...search,
        services: services.join(),
        cursor,
      }),
    requestBooking: (token, seniorId, request, key) =>
      postOnce(token, `/seniors/${seniorId}/bookings`, request, key),
    bookings: (token, cursor) => get(token, '/bookings', {cursor}),
    booking: (token, id) => get(token, `/bookings/${id}`),
    actOnBooking: (token, id, action, body = {}) =>
      call(token, 'post', `/bookings/${id}/${action}`, body),
    bookingNotices: token => get(token, '/notices', {kind: 'booking'}),
  };
}
