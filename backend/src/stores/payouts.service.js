import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { GatewayClient } from '../payments/gateway-client';
import { StoreStatus } from '../rules/enums';
import { assertOwner } from './assert-owner';

/** Payout onboarding at the gateway, which is what opens a draft store. */
@Injectable()
@Dependencies(Database, GatewayClient)
export class PayoutsService {
  constructor(db, gateway) {
    this.db = db;
    this.gateway = gateway;
  }

  async link(userId, storeId, publicUrl) {
    const store = await this.db.prisma.store.findUnique({
      where: { id: storeId },
    });
    assertOwner(store, userId);
    const { url } = await this.gateway.call('payoutLink', {
      accountId: store.payoutAccountId ?? (await this.#openAccount(store)),
      returnUrl: `${publicUrl}/stores/${storeId}/payout-return`,
    });
    return { url };
  }

  async #openAccount({ id, country, currency }) {
    const { accountId } = await this.gateway.call('createPayoutAccount', {
      key: `${id}:${currency}`,
      country,
      currency,
    });
    await this.db.prisma.store.updateMany({
      where: { id, currency },
      data: { payoutAccountId: accountId },
    });
    return accountId;
  }

  /** The store as it stands once the gateway has been asked whether it can be paid. */
  async refresh(store) {
    const { id, status, payoutAccountId: accountId } = store;
    if (status !== StoreStatus.DRAFT || !accountId) return store;
    const { ready } = await this.gateway.call('payoutStatus', { accountId });
    if (!ready) return store;
    return this.db.one(sql`
      UPDATE stores SET status = CASE
        WHEN status = 'draft' AND "payoutAccountId" = ${accountId} THEN 'active' ELSE status END
      WHERE id = ${id} RETURNING *`);
  }

  /** What to tell a provider who comes back from the gateway's page. */
  async welcomeBack(storeId) {
    const store = await this.db.prisma.store.findUnique({
      where: { id: storeId },
    });
    const isOpen =
      store && (await this.refresh(store)).status !== StoreStatus.DRAFT;
    return isOpen
      ? {
          title: 'Payouts are set up',
          paragraphs: ['Close this page to go back to your store.'],
        }
      : {
          title: 'Payouts are not set up yet',
          paragraphs: [
            'Close this page. You can carry on from the app at any time.',
          ],
        };
  }
}
