import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import express from 'express';
import * as z from 'zod';
import {readContact} from '../../domain/input/contact.js';
import {text} from '../../domain/input/fields.js';
import {codeEntry} from '../../domain/input/people.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {say} from '../../domain/wording/say.js';
import {VETTING_PAGE, caretakersToVet, vet} from '../care/vetting.js';
import {statusOf} from '../http/errors.js';
import {
  COOKIE,
  SHIFT,
  closeStaffSession,
  openStaffSession,
  sendStaffCode,
  staffOf,
} from './staff.js';

const STATUSES = ['pending', 'approved', 'suspended'];
const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  cache: true,
});

const listQuery = z.object({
  status: z.enum(STATUSES).default('pending'),
  name: text(80).default(''),
  page: z.coerce.number().int().min(0).max(10_000).default(0),
});
const decision = z.object({
  caretakerId: z.uuid(),
  revision: z.coerce.number(),
  status: z.enum(['approved', 'suspended']),
});

function requireStaff({staff, body}) {
  if (!staff || body.formToken !== staff.formToken)
    throw new Refusal('signedOut');
}

/** Each returns [view, values], or nothing to go back to the list. */
const PAGES = {
  async 'get /console'({staff, request}, {db}) {
    if (!staff) return ['email'];
    const query = accept(listQuery, request.query);
    const rows = await caretakersToVet(db, query);
    const caretakers = rows.slice(0, VETTING_PAGE);
    return [
      'caretakers',
      {...query, STATUSES, caretakers, hasMore: rows.length > VETTING_PAGE},
    ];
  },
  'post /console/code'({body, request}, services) {
    const contact = readContact(body.email);
    sendStaffCode(services, contact, request.ip);
    return ['code', {email: contact.address}];
  },
  async 'post /console/sign-in'({body, request, response}, services) {
    const {code} = accept(codeEntry, body);
    const token = await openStaffSession(services, readContact(body.email), {
      code,
      from: request.ip,
    });
    const secure = request.secure;
    response.cookie(COOKIE, token, {
      httpOnly: true,
      sameSite: 'strict',
      secure,
      path: '/console',
      maxAge: SHIFT,
    });
  },
  async 'post /console/decisions'(call, services) {
    requireStaff(call);
    await vet(services, {
      ...accept(decision, call.body),
      staffEmail: call.staff.email,
    });
  },
  async 'post /console/sign-out'(call, services) {
    requireStaff(call);
    await closeStaffSession(services, call.staff);
  },
};

export const CONSOLE_ROUTES = Object.keys(PAGES);

/** The vetting console: plain pages for the staff in STAFF_EMAILS. */
export function addConsole(app, services) {
  for (const [route, answer] of Object.entries(PAGES)) {
    const [method, path] = route.split(' ');
    app[method](
      path,
      express.urlencoded({limit: '10kb'}),
      async (request, response) => {
        const {body = {}} = request;
        const staff = await staffOf(request, services);
        const show = (view, values) =>
          response
            .set('Cache-Control', 'no-store')
            .send(eta.render(view, {say, staff, ...values}));
        try {
          const page = await answer({staff, body, request, response}, services);
          return page ? show(...page) : response.redirect(303, '/console');
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          response.status(statusOf(error));
          return show(error.field === 'code' ? 'code' : 'problem', {
            problem: error.message,
            email: String(body.email),
          });
        }
      },
    );
  }
}
