import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Problem, unavailable } from '../rules/problem';
import { isDecline, PaymentGateway } from './payment-gateway';

export const cardDeclined = (
  detail = 'Your card was declined. Try another card.',
  extra = {},
) => new Problem(402, 'card_declined', detail, extra);

export const isCardDeclined = (error) => error.status === 402;

/** The one way to call the gateway: in limited time, failing with a 402 or a 503. */
@Injectable()
@Dependencies(PaymentGateway, ConfigService)
export class GatewayClient {
  #logger = new Logger('Gateway');

  constructor(gateway, config) {
    this.gateway = gateway;
    this.timeoutMs = config.get('gatewayTimeoutMs');
  }

  async call(method, request) {
    let timer;
    const timeout = new Promise((_, reject) => {
      timer = setTimeout(
        () => reject(new Error(`No answer to ${method}`)),
        this.timeoutMs,
      );
    });
    try {
      return await Promise.race([this.gateway[method](request), timeout]);
    } catch (error) {
      if (isDecline(error)) throw cardDeclined();
      this.#logger.warn(error);
      throw unavailable(
        'gateway_unavailable',
        'The payment service is not answering. You will not be charged twice; try again in a moment.',
      );
    } finally {
      clearTimeout(timer);
    }
  }
}
