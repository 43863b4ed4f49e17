import { Controller, Dependencies } from '@nestjs/common';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import { Access, Route } from './route';

@Controller()
@Dependencies(Database)
export class HealthController {
  constructor(db) {
    this.db = db;
  }

  @Route(
    'GET /health',
    Access.PUBLIC,
    'Whether the server and its database answer',
  )
  async ready() {
    await this.db.one(sql`SELECT 1`);
    return { status: 'ok' };
  }

  @Route('GET /health/live', Access.PUBLIC, 'Whether the process answers')
  live() {
    return { status: 'ok' };
  }
}
