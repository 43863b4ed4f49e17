// Handler arguments for @Bind. Plain JavaScript has no parameter types, so a
// bare Body() or Query() would check nothing and be missing from OpenAPI.
import { createParamDecorator } from '@nestjs/common';
import { ApiBody, ApiParam, ApiQuery } from '@nestjs/swagger';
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

export const ValidBody = (Dto) =>
  described((request) => parseInput(Dto, request.body), ApiBody({ type: Dto }));

export const ValidQuery = (Dto) =>
  described(
    (request) => {
      // `?age=&tags=` means that neither was given.
      const given = Object.entries(request.query).filter(([, value]) => value);
      return parseInput(Dto, Object.fromEntries(given));
    },
    ApiQuery({ type: Dto }),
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
