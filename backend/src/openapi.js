import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { version } from '../../package.json';
import { AppModule } from './app.module';
import { readSettings } from './common/settings';

const PROBLEM = {
  description: 'A refusal, as RFC 9457 problem JSON.',
  schema: {
    type: 'object',
    required: ['status', 'code', 'detail'],
    properties: {
      status: { type: 'integer' },
      code: { type: 'string' },
      detail: { type: 'string' },
      errors: { type: 'object', additionalProperties: { type: 'string' } },
    },
  },
};

export function buildDocument(app) {
  const outline = new DocumentBuilder()
    .setTitle('Baby Gear API')
    .setDescription('Find, book and lend baby gear.')
    .setVersion(version)
    .addBearerAuth()
    .addGlobalResponse({ status: 'default', ...PROBLEM })
    .build();
  return SwaggerModule.createDocument(app, outline);
}

/** The sandbox's OpenAPI document, made without starting anything. */
export async function describeApi() {
  const app = await NestFactory.create(
    await AppModule.forRoot(readSettings({}), null),
    { preview: true, logger: false, abortOnError: false },
  );
  return buildDocument(app);
}
