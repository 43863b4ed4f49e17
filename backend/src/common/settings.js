import os from 'node:os';
import path from 'node:path';
import { ServerMode } from '../rules/enums';
import { StartupError } from './startup-error';

const MIN_SECRET_LENGTH = 32;
const GOOGLE_CLIENTS = [
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_ANDROID_CLIENT_ID',
];
const URL_SETTINGS = [
  'PUBLIC_URL',
  'DATABASE_URL',
  'GOOGLE_ISSUER',
  'SANDBOX_ORIGIN',
  'S3_ENDPOINT',
];
const S3_SETTINGS = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

/** Reads every setting from the environment, naming all faults at once. */
export function readSettings(env) {
  const mode = env.MODE || ServerMode.SANDBOX;
  const sandbox = mode === ServerMode.SANDBOX;
  const faults = [
    ...generalFaults(env, mode),
    ...(mode === ServerMode.LIVE ? liveFaults(env) : []),
  ];
  if (faults.length > 0) {
    throw new StartupError(['Cannot start:', ...faults].join('\n  - '));
  }

  return {
    mode,
    sandbox,
    port: Number(env.PORT || 3000),
    host: env.HOST || '127.0.0.1',
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    trustedProxies: Number(env.TRUSTED_PROXIES || 0),
    dataDir: path.resolve(
      env.DATA_DIR || path.join(os.homedir(), '.baby-gear'),
    ),
    databaseUrl: env.DATABASE_URL,
    webRoot: path.resolve(
      env.WEB_ROOT || path.join(__dirname, '../../../mobile/dist'),
    ),
    logLevel: env.LOG_LEVEL || (sandbox ? 'warn' : 'info'),
    sessionSecret: env.SESSION_SECRET,
    paymentGateway: env.PAYMENT_GATEWAY,
    gatewayTimeoutMs: Number(env.GATEWAY_TIMEOUT_MS || 8000),
    demo: sandbox && env.DEMO !== 'off',
    rateLimits: !sandbox || env.RATE_LIMITS !== 'off',
    sandboxKey: env.SANDBOX_KEY,
    sandboxOrigin: env.SANDBOX_ORIGIN && new URL(env.SANDBOX_ORIGIN).origin,
    s3: {
      bucket: env.S3_BUCKET,
      endpoint: env.S3_ENDPOINT,
      region: env.S3_REGION || 'us-east-1',
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    },
    google: {
      issuer: env.GOOGLE_ISSUER || 'https://accounts.google.com',
      webClientId: env.GOOGLE_WEB_CLIENT_ID,
      iosClientId: env.GOOGLE_IOS_CLIENT_ID,
      androidClientId: env.GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}

function* generalFaults(env, mode) {
  if (!Object.values(ServerMode).includes(mode)) {
    yield `MODE must be sandbox or live, not "${mode}".`;
  }
  for (const name of ['PORT', 'TRUSTED_PROXIES', 'GATEWAY_TIMEOUT_MS']) {
    if (env[name] && !/^\d{1,5}$/.test(env[name])) {
      yield `${name} must be a whole number, not "${env[name]}".`;
    }
  }
  for (const name of URL_SETTINGS) {
    if (env[name] && !URL.canParse(env[name])) yield `${name} is not a URL.`;
  }
  if (env.S3_ENDPOINT || S3_SETTINGS.some((name) => env[name])) {
    for (const name of S3_SETTINGS) {
      if (!env[name]) yield `${name} is missing.`;
    }
  }
}

function* liveFaults(env) {
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'PAYMENT_GATEWAY']) {
    if (!env[name]) yield `${name} is missing.`;
  }
  if ((env.SESSION_SECRET ?? '').length < MIN_SECRET_LENGTH) {
    yield `SESSION_SECRET is missing or under ${MIN_SECRET_LENGTH} characters.`;
  }
  if (!GOOGLE_CLIENTS.some((name) => env[name])) {
    yield `At least one of ${GOOGLE_CLIENTS.join(', ')} is needed.`;
  }
}
