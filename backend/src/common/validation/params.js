// Handler arguments for @Bind. Plain JavaScript has no parameter types, so a
// bare Body() or Query() would check nothing and be missing from OpenAPI.
import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { ApiBody, ApiParam, ApiQuery, DECORATORS } from '@nestjs/swagger';
import { invalid } from '../../rules/problem';
import { id } from './fields';
import { parseInput } from './parse-input';

/** An argument read from the Express request. */
export const fromRequest = (read) =>
  createParamDecorator((_, context) => read(context.getArgByIndex(0)))();

const described = (read, describe) => (target, name, index) => {
  fromRequest(read)(target, name, index);
  describe(target, name, Object.getOwnPropertyDescriptor(target, name));
};

// A body of another type is left unread, and would pass for an empty one.
function jsonOf({ body, headers }) {
  if (body === undefined && headers['content-length'] > 0) {
    throw invalid({ body: 'Send JSON, with Content-Type: application/json.' });
  }
  return body;
}

export const ValidBody = (Dto) =>
  described(
    (request) => parseInput(Dto, jsonOf(request)),
    ApiBody({ type: Dto }),
  );

// Given the class, ApiQuery would leave out each field's choices and default.
function queryFieldsOf(Dto) {
  const defaults = new Dto();
  const metadata = (key, name) => Reflect.getMetadata(key, Dto.prototype, name);
  return metadata(DECORATORS.API_MODEL_PROPERTIES_ARRAY).map((key) => {
    const name = key.slice(1);
    const {
      type,
      required,
      description,
      isArray: _,
      nullable: __,
      ...rules
    } = metadata(DECORATORS.API_MODEL_PROPERTIES, name);
    return {
      name,
      required,
      description,
      ...(type === 'array' && { explode: false }),
      schema: {
        type: type.name?.toLowerCase() ?? type,
        ...rules,
        default: defaults[name],
      },
    };
  });
}

export const ValidQuery = (Dto) =>
  described(
    (request) => {
      // `?age=&tags=` means that neither was given.
      const given = Object.entries(request.query).filter(([, value]) => value);
      return parseInput(Dto, Object.fromEntries(given));
    },
    applyDecorators(...queryFieldsOf(Dto).map(ApiQuery)),
  );

export const IdParam = (name = 'id') =>
  described(
    (request) => {
      const fault = id.fault(request.params[name]);
      if (fault) throw invalid({ [name]: fault });
      return id.clean(request.params[name]);
    },
    ApiParam({ name, ...id.schema }),
  );

/** The signed-in user's id. On a public route it is undefined without a session. */
export const UserId = () => fromRequest((request) => request.userId);
