import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { Clock } from './clock';
import { Database } from './database/database';
import { DeadlinesService } from './deadlines/deadlines.service';
import { EventBus } from './event-bus';
import { HealthController } from './http/health.controller';
import { ProblemFilter } from './http/problem.filter';
import { IdempotencyService } from './idempotency/idempotency.service';

@Global()
@Module({
  controllers: [HealthController],
  providers: [
    Clock,
    DeadlinesService,
    EventBus,
    IdempotencyService,
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
  exports: [Clock, DeadlinesService, EventBus, IdempotencyService],
})
export class CommonModule {
  static forRoot(settings, database) {
    return {
      module: CommonModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => settings],
        }),
        ScheduleModule.forRoot(),
      ],
      providers: [{ provide: Database, useValue: database }],
      exports: [Database],
    };
  }
}
