import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Reflector } from '@nestjs/core';
import {
  getOptionsToken,
  getStorageToken,
  ThrottlerGuard,
} from '@nestjs/throttler';
import { tooMany } from '../../rules/problem';
import { allowanceOf, WINDOW_MS } from './allowances';
import { RateCounts } from './rate-counts';

const OPTIONS = {
  setHeaders: false,
  throttlers: [
    {
      ttl: WINDOW_MS,
      limit: (context) => allowanceOf(context.getArgByIndex(0)).limit,
    },
  ],
};

export const throttlerProviders = [
  { provide: getOptionsToken(), useValue: OPTIONS },
  { provide: getStorageToken(), useClass: RateCounts },
];

@Injectable()
@Dependencies(getOptionsToken(), getStorageToken(), Reflector, ConfigService)
export class RateLimitGuard extends ThrottlerGuard {
  constructor(options, counts, reflector, config) {
    super(options, counts, reflector);
    this.enabled = config.get('rateLimits');
  }

  shouldSkip(context) {
    // A load balancer must always be able to ask.
    return (
      !this.enabled || context.getArgByIndex(0).route.path.startsWith('/health')
    );
  }

  getTracker(request) {
    return request.userId && !allowanceOf(request).byAddress
      ? request.userId
      : super.getTracker(request);
  }

  generateKey(context, tracker) {
    return `${allowanceOf(context.getArgByIndex(0)).name} ${tracker}`;
  }

  throwThrottlingException(context, { timeToExpire }) {
    context.getArgByIndex(1).set('Retry-After', timeToExpire);
    throw tooMany(timeToExpire);
  }
}
