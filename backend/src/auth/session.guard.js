import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Access, ACCESS_RULE } from '../common/http/route';
import { fromRequest } from '../common/validation/params';
import { forbidden, unauthorised } from '../rules/problem';
import { SessionsService } from './sessions.service';

export const SessionId = () => fromRequest((request) => request.sessionId);

/** Every route needs a session unless it is declared public. */
@Injectable()
@Dependencies(Reflector, SessionsService)
export class SessionGuard {
  constructor(reflector, sessions) {
    this.reflector = reflector;
    this.sessions = sessions;
  }

  async canActivate(context) {
    const rule = this.reflector.get(ACCESS_RULE, context.getHandler());
    if (!rule) throw forbidden('This route states no access rule.');

    const [request, response] = context.getArgs();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await this.sessions.find(token));
    if (session) {
      request.userId = session.userId;
      request.sessionId = session.id;
    } else if (rule !== Access.PUBLIC) {
      response.set('WWW-Authenticate', 'Bearer');
      throw unauthorised();
    }
    return true;
  }
}
