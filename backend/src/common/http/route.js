import {
  applyDecorators,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension, ApiOperation } from '@nestjs/swagger';
import { IdempotencyInterceptor } from '../idempotency/idempotency.interceptor';

export const ACCESS_RULE = 'access-rule';

/** Who may call a route. The guard checks the session; the service checks the rest. */
export const Access = {
  /** Anyone, with or without a session. */
  PUBLIC: 'public',
  /** Any signed-in user, on their own data. */
  SESSION: 'session',
  /** Only the user who owns the record that the request names. */
  OWNER: 'owner',
  /** Either side of the order or conversation. */
  PARTY: 'party',
  /** Only that side of the order. */
  CUSTOMER: 'customer',
  PROVIDER: 'provider',
};

/** `@Route('POST /orders/:id/accept', Access.PROVIDER, 'Accept a request')` */
export function Route(line, access, summary, status = 200) {
  const [method, path] = line.split(' ');
  return applyDecorators(
    RequestMapping({ method: RequestMethod[method], path }),
    HttpCode(status),
    SetMetadata(ACCESS_RULE, access),
    ApiOperation({ summary }),
    ApiExtension('x-access', access),
    ...(method === 'POST' ? [UseInterceptors(IdempotencyInterceptor)] : []),
    ...(access === Access.PUBLIC ? [] : [ApiBearerAuth()]),
  );
}
