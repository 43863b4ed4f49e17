import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { MediaService } from '../media/media.service';
import { Visibility } from '../rules/enums';
import { unauthorised } from '../rules/problem';

@Injectable()
@Dependencies(Database, MediaService)
export class UsersService {
  constructor(db, media) {
    this.db = db;
    this.media = media;
  }

  /** The profile as its owner sees it. */
  async me(userId) {
    const user = await this.db.one(sql`
      SELECT id, "displayName", "photoUrl", city, home, "pushEnabled",
        home IS NOT NULL AS onboarded,
        (SELECT id FROM stores WHERE "ownerId" = users.id) AS "storeId",
        "createdAt"
      FROM users WHERE id = ${userId} AND "deletedAt" IS NULL`);
    if (!user) throw unauthorised();
    return user;
  }

  async update(userId, { displayName, home, photoUrl, pushEnabled }) {
    if (photoUrl) {
      await this.media.assertOwned(this.db, userId, [photoUrl], {
        field: 'photoUrl',
        visibility: Visibility.PUBLIC,
      });
    }
    await this.db.prisma.user.updateMany({
      where: { id: userId, deletedAt: null },
      data: {
        displayName,
        photoUrl,
        pushEnabled,
        ...(home && { home: { ...home }, city: home.name }),
      },
    });
    return this.me(userId);
  }
}
