import { Bind, Controller, Dependencies } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Database } from '../common/database/database';
import { Access, Route } from '../common/http/route';
import { UserId } from '../common/validation/params';
import { GoogleTokens } from './google-tokens';
import { SessionId } from './session.guard';
import { SessionsService } from './sessions.service';

@Controller()
@Dependencies(ConfigService, Database, GoogleTokens, SessionsService)
export class AuthController {
  constructor(config, db, google, sessions) {
    this.config = config;
    this.db = db;
    this.google = google;
    this.sessions = sessions;
  }

  @Route('GET /config', Access.PUBLIC, 'The mode, and how to sign in')
  signInOptions() {
    return {
      mode: this.config.get('mode'),
      google: this.google.enabled ? this.config.get('google') : null,
    };
  }

  @Route('POST /auth/sign-out', Access.SESSION, 'End this session', 204)
  @Bind(UserId(), SessionId())
  signOut(userId, sessionId) {
    return this.sessions.end(this.db, userId, sessionId);
  }
}
