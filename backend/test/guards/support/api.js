// Every route and socket frame of a running server, as its OpenAPI document has them.
import { SwaggerModule } from '@nestjs/swagger';
import Ajv from 'ajv';
import { AuthFrameDto } from '../../../src/notifications/dto/auth-frame.dto';
import { SocketHub } from '../../../src/notifications/socket-hub';
import { ok } from '../../support/caller';

const ajv = new Ajv({ nullable: true, allErrors: true });

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

/** Follows every reference. With `closed`, an object may have no other fields. */
function expand(node, document, closed) {
  const inner = (child) => expand(child, document, closed);
  if (Array.isArray(node)) return node.map(inner);
  if (node === null || typeof node !== 'object') return node;
  if (node.allOf) return inner(node.allOf[0]);
  if (node.$ref) {
    const [, , kind, name] = node.$ref.split('/');
    return inner(document.components[kind][name]);
  }
  return {
    ...(closed && node.properties && { additionalProperties: false }),
    ...mapValues(node, inner),
  };
}

/** A function that lists how a value departs from a schema. */
export function checker(schema) {
  const validate = ajv.compile(schema);
  return (value) =>
    validate(value)
      ? []
      : validate.errors.map(
          ({ dataPath, message, params }) =>
            `${dataPath} ${message} ${params.additionalProperty ?? ''}`,
        );
}

function fieldsIn(place, parameters) {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(
      here.map(({ name, schema }) => [name, schema]),
    ),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

function routeOf(document, path, method) {
  const operation = expand(document.paths[path][method], document);
  const { default: refusal, ...answers } = expand(
    operation.responses,
    document,
    true,
  );
  const [[status, answer]] = Object.entries(answers);
  const content = operation.requestBody?.content ?? {};
  return {
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    access: operation['x-access'],
    params: fieldsIn('path', operation.parameters),
    query: fieldsIn('query', operation.parameters),
    headers: fieldsIn('header', operation.parameters),
    body: content['application/json']?.schema,
    takesFile: 'multipart/form-data' in content,
    status: Number(status),
    answerTypes: Object.keys(answer.content ?? {}),
    checkAnswer: checker(answer.content?.['application/json']?.schema ?? {}),
    checkRefusal: checker(refusal.content['application/problem+json'].schema),
  };
}

function framesOf(server, document) {
  const frames = [
    ['auth', { dto: AuthFrameDto, access: 'session' }],
    ...server.service(SocketHub).frames,
  ];
  const { schemas } = SwaggerModule.createDocument(
    server.server.app,
    {},
    {
      extraModels: frames.map(([, { dto }]) => dto),
    },
  ).components;
  const described = (name) =>
    checker(expand(document.components.schemas[name], document, true));
  return frames.map(([event, { dto, access }]) => ({
    name: `frame ${event}`,
    event,
    access,
    body: schemas[dto.name],
    status: 200,
    answerTypes: [],
    checkAnswer: event === 'message' ? described('Message') : () => [],
    checkRefusal: described('Problem'),
  }));
}

export async function loadApi(server) {
  const document = await ok(server.nobody.get('/openapi.json'));
  const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => routeOf(document, path, method)),
  );
  const operations = [...routes, ...framesOf(server, document)];
  return {
    routes,
    operations,
    named: (name) => operations.find((operation) => operation.name === name),
    schema: (name) => expand(document.components.schemas[name], document),
  };
}

/** How an answer departs from what the document promises. */
export function departuresOf(operation, { status, type, body }) {
  if (status >= 500) return [`answered ${status}`];
  if (status >= 400) return operation.checkRefusal(body);
  if (status !== operation.status)
    return [`answered ${status}, not ${operation.status}`];
  if (type !== operation.answerTypes[0]) return [`answered with ${type}`];
  return operation.checkAnswer(body);
}
