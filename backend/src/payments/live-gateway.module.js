import { createRequire } from 'node:module';
import path from 'node:path';
import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { StartupError } from '../common/startup-error';
import { PaymentGateway } from './payment-gateway';

/** `name` is a package or a path, found from the folder that the server runs in. */
export async function loadGateway(name) {
  const load = createRequire(path.join(process.cwd(), 'gateway.js'));
  let adapter;
  try {
    adapter = load(name);
  } catch (error) {
    const [reason] = error.message.split('\n');
    throw new StartupError(`PAYMENT_GATEWAY cannot be loaded: ${reason}`);
  }
  const gateway = await adapter.createGateway?.(process.env);
  const missing = gateway
    ? PaymentGateway.methods.filter((method) => !gateway[method])
    : ['createGateway'];
  if (missing.length > 0) {
    throw new StartupError(`PAYMENT_GATEWAY lacks ${missing.join(', ')}.`);
  }
  return gateway;
}

@Global()
@Module({
  providers: [
    {
      provide: PaymentGateway,
      inject: [ConfigService],
      useFactory: (config) => loadGateway(config.get('paymentGateway')),
    },
  ],
  exports: [PaymentGateway],
})
export class LiveGatewayModule {}
