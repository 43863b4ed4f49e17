import { createSecretKey, randomBytes } from 'node:crypto';
import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { getStorageToken } from '@nestjs/throttler';
import { Database } from '../common/database/database';
import { rememberFirst } from '../common/database/stored-values';
import { AuthController } from './auth.controller';
import { GoogleTokens } from './google-tokens';
import {
  RateLimitGuard,
  throttlerProviders,
} from './rate-limits/rate-limit.guard';
import { SessionGuard } from './session.guard';
import { SessionsService } from './sessions.service';

async function jwtOptions(config, db) {
  // Live mode refuses to start without a secret, so only a sandbox makes its own.
  const secret =
    config.get('sessionSecret') ||
    (await rememberFirst(
      db,
      'session-secret',
      randomBytes(32).toString('hex'),
    ));
  return {
    secret: createSecretKey(secret, 'utf8'),
    verifyOptions: { algorithms: ['HS256'] },
  };
}

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [ConfigService, Database],
      useFactory: jwtOptions,
    }),
  ],
  controllers: [AuthController],
  providers: [
    GoogleTokens,
    SessionsService,
    ...throttlerProviders,
    // In this order: requests are counted by the user that the session names.
    { provide: APP_GUARD, useClass: SessionGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
  exports: [GoogleTokens, getStorageToken(), SessionsService],
})
export class AuthModule {}
