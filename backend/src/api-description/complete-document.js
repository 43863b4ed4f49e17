// Adds to the document that the controllers give what they cannot say themselves.
import { STATUS_CODES } from 'node:http';
import { Access } from '../common/http/route';
import { MAX_KEY_LENGTH } from '../common/idempotency/idempotency.interceptor';
import { Limits } from '../rules/limits';
import { contentOf } from './answers';
import { calendarSchemas } from './calendar-schemas';
import { gearSchemas } from './gear-schemas';
import { orderSchemas } from './order-schemas';
import { peopleSchemas } from './people-schemas';
import { object, text, whole } from './shapes';
import { trialSchemas } from './trial-schemas';

export const INTRODUCTION = `Find, book and lend baby gear.

- \`x-access\` says who may call an operation: anyone (\`public\`), any signed-in user (\`session\`), the \`owner\` of the record, either \`party\` to it, or only its \`customer\` or \`provider\`.
- Money is in whole minor units. Days are \`YYYY-MM-DD\` in the store's time zone, and both ends of a range count.
- A list is \`{results, nextCursor}\`, ${Limits.pageSize} a page by default. Send \`nextCursor\` back as \`cursor\`.
- Unknown fields are ignored, and answers may gain fields.
- The WebSocket at \`/ws\` carries JSON frames \`{event, data}\`. Send \`auth\` with \`{token}\` first, and wait for \`ready\`. Then \`message\` with \`{conversationId, clientId, text or photoUrl}\` is answered by \`ack\` with a Message, which both sides also get as \`message\`.`;

const Problem = {
  ...object({
    'type title': text,
    status: whole,
    code: { ...text, description: 'Stable: branch on this.' },
    detail: { ...text, description: 'A sentence to show.' },
    'errors?': {
      type: 'object',
      additionalProperties: text,
      description: 'A message for each bad field, such as `delivery.lat`.',
    },
  }),
  additionalProperties: true,
};

const Refusal = {
  description:
    'RFC 9457 problem JSON: 400 invalid input, 401 no session, 402 card declined, 403 or 404 not yours, ' +
    '409 days taken or wrong state, 413 too large, 429 too many, 503 try again.',
  content: {
    'application/problem+json': {
      schema: { $ref: '#/components/schemas/Problem' },
    },
  },
};

const IdempotencyKey = {
  name: 'Idempotency-Key',
  in: 'header',
  required: false,
  description:
    'For 24 hours, a repeat with the same key gets the first answer and does nothing more. ' +
    'The same key on another request is a 409.',
  schema: { ...text, maxLength: MAX_KEY_LENGTH },
};

function completeOperation(operation, method, path, schemas) {
  const [status] = Object.keys(operation.responses);
  operation.responses = {
    [status]: {
      description: STATUS_CODES[status],
      ...(status !== '204' && {
        content: contentOf(`${method.toUpperCase()} ${path}`),
      }),
    },
    default: { $ref: '#/components/responses/Refusal' },
  };
  if (method === 'post' && operation['x-access'] !== Access.PUBLIC) {
    operation.parameters.push({
      $ref: '#/components/parameters/IdempotencyKey',
    });
  }
  const body = operation.requestBody?.content['application/json']?.schema.$ref;
  if (body)
    operation.requestBody.required =
      'required' in schemas[body.split('/').pop()];
}

export function completeDocument(document) {
  const { components, paths } = document;
  Object.assign(
    components.schemas,
    gearSchemas,
    calendarSchemas,
    orderSchemas,
    trialSchemas,
    peopleSchemas,
    {
      Problem,
    },
  );
  components.responses = { Refusal };
  components.parameters = { IdempotencyKey };
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      completeOperation(operation, method, path, components.schemas);
    }
  }
  return document;
}
