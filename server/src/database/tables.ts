import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ProfileFields } from '../schemas';

function defineTimestamp(columnName: string) {
  return timestamp(columnName, { withTimezone: true, precision: 3 }).notNull();
}

function defineGroupReference() {
  return uuid('group_id')
    .notNull()
    .references(() => syncGroups.id, { onDelete: 'cascade' });
}

export const syncGroups = pgTable('sync_groups', {
  id: uuid('id').primaryKey(),
  /** At least the greatest changed_at of the group's profiles. It never decreases. */
  clock: defineTimestamp('clock'),
});

export const devices = pgTable(
  'devices',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    groupId: defineGroupReference(),
    installIdHash: text('install_id_hash').notNull().unique(),
    name: text('name'),
    linkedAt: defineTimestamp('linked_at'),
  },
  (table) => [index('devices_group_id_index').on(table.groupId)],
);

export const profiles = pgTable(
  'profiles',
  {
    groupId: defineGroupReference(),
    id: uuid('id').notNull(),
    name: text('name').notNull(),
    host: text('host').notNull(),
    port: integer('port').notNull(),
    apiType: text('api_type').$type<ProfileFields['apiType']>().notNull(),
    platform: text('platform').$type<ProfileFields['platform']>().notNull(),
    trustMode: text('trust_mode').$type<ProfileFields['trustMode']>().notNull(),
    vrfNote: text('vrf_note').notNull(),
    site: text('site').notNull(),
    deleted: boolean('deleted').notNull(),
    /** From the device's clock. It decides conflicts. */
    updatedAt: defineTimestamp('updated_at'),
    /** From the group's clock. `since` is compared with it. */
    changedAt: defineTimestamp('changed_at'),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    uniqueIndex('profiles_group_id_changed_at_index').on(table.groupId, table.changedAt),
  ],
);

export const linkCodes = pgTable('link_codes', {
  deviceId: uuid('device_id')
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  codeHash: text('code_hash').notNull().unique(),
  expiresAt: defineTimestamp('expires_at'),
});

export const linkAttempts = pgTable('link_attempts', {
  addressHash: text('address_hash').primaryKey(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: defineTimestamp('expires_at'),
});

export type DeviceRow = typeof devices.$inferSelect;
export type ProfileRow = typeof profiles.$inferSelect;
