import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { version } from '../../package.json';
import {
  completeDocument,
  INTRODUCTION,
} from './api-description/complete-document';
import { AppModule } from './app.module';
import { readSettings } from './common/settings';

export function buildDocument(app) {
  const outline = new DocumentBuilder()
    .setTitle('Baby Gear API')
    .setDescription(INTRODUCTION)
    .setVersion(version)
    .addBearerAuth()
    .build();
  return completeDocument(SwaggerModule.createDocument(app, outline));
}

/** The sandbox's OpenAPI document, made without starting anything. */
export async function describeApi() {
  const app = await NestFactory.create(
    await AppModule.forRoot(readSettings({}), null),
    { preview: true, logger: false, abortOnError: false },
  );
  return buildDocument(app);
}
