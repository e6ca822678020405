// Prints the API's OpenAPI description, made from the schemas that check requests.
import {readFileSync} from 'node:fs';
import * as z from 'zod';
import {ROUTES} from '../server/routes/index.js';

const {version} = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url)),
);

function describe(schema) {
  const {$schema, ...described} = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    // An instant is a number to the rules, and ISO 8601 on the wire.
    override({jsonSchema}) {
      if (jsonSchema.format !== 'date-time' || jsonSchema.type !== 'integer')
        return;
      Object.assign(jsonSchema, {
        type: 'string',
        minimum: undefined,
        maximum: undefined,
      });
    },
  });
  return described;
}

const PARAMETER = /:(\w+)/g;

const json = schema => ({content: {'application/json': {schema}}});

function operationOf({path, summary, isPublic, query, body, status = 200}) {
  const {properties = {}, required = []} = query ? describe(query) : {};
  return {
    summary,
    security: isPublic ? [] : undefined,
    parameters: [
      ...[...path.matchAll(PARAMETER)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: {type: 'string'},
      })),
      ...Object.entries(properties).map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
      })),
    ],
    requestBody: body && json(describe(body)),
    responses: {
      [status]: {description: 'See docs/api.md'},
      '4XX': {$ref: '#/components/responses/Refusal'},
    },
  };
}

const paths = {};
for (const route of ROUTES) {
  (paths[route.path.replace(PARAMETER, '{$1}')] ??= {})[route.method] =
    operationOf(route);
}

const refusal = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
  }),
});

const document = {
  openapi: '3.1.0',
  info: {title: 'Senior Medicine Reminder', version},
  security: [{token: []}],
  paths,
  components: {
    securitySchemes: {token: {type: 'http', scheme: 'bearer'}},
    responses: {Refusal: {description: 'Refused', ...json(describe(refusal))}},
  },
};
console.log(JSON.stringify(document, null, 2));
