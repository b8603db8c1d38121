import { sql } from 'kysely';
import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

type Column = ColumnDefinitionBuilder;
const primary = (column: Column): Column => column.notNull().primaryKey();
const required = (column: Column): Column => column.notNull();
const ofUser = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');
const ofBusiness = (column: Column): Column =>
  column.notNull().references('businesses.id');

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  const { schema } = db;
  const statements = [
    schema
      .createTable('users')
      .addColumn('id', types.key, primary)
      .addColumn('authId', types.key, required)
      .addColumn('role', types.key, required)
      .addColumn('name', types.text, required)
      .addColumn('email', types.key, column => column.notNull().unique())
      .addColumn('phone', types.text)
      .addColumn('passwordHash', types.text, required)
      .addColumn('notificationSettings', types.json, required)
      .addColumn('createdAt', types.instant, required),

    schema
      .createTable('sessions')
      .addColumn('id', types.key, primary)
      .addColumn('userId', types.key, ofUser)
      .addColumn('pushToken', types.text)
      .addColumn('lastUsedAt', types.instant, required),
    schema.createIndex('sessionsByUser').on('sessions').column('userId'),

    schema
      .createTable('passwordResets')
      .addColumn('userId', types.key, ofUser)
      .addColumn('codeHash', types.key, required)
      .addColumn('expiresAt', types.instant, required)
      .addPrimaryKeyConstraint('passwordResetsKey', ['userId', 'codeHash']),

    schema
      .createTable('throttles')
      .addColumn('key', types.key, primary)
      .addColumn('tries', types.integer, required)
      .addColumn('endsAt', types.instant, required),

    schema
      .createTable('businesses')
      .addColumn('id', types.key, primary)
      .addColumn('name', types.text, required)
      .addColumn('licenceNo', types.text, required)
      .addColumn('phone', types.text, required)
      .addColumn('logoId', types.key, column => column.unique())
      .addColumn('centerLat', types.double, required)
      .addColumn('centerLng', types.double, required)
      .addColumn('serviceRadiusKm', types.integer, required)
      .addColumn('timeZone', types.text, required)
      .addColumn('plan', types.key, required)
      .addColumn('planExpiresAt', types.instant)
      .addColumn('closedAt', types.instant)
      .addColumn('createdAt', types.instant, required),

    schema
      .createTable('memberships')
      .addColumn('id', types.key, primary)
      .addColumn('businessId', types.key, ofBusiness)
      .addColumn('userId', types.key, ofUser)
      .addColumn('role', types.key, required)
      .addColumn('status', types.key, required)
      .addColumn('createdAt', types.instant, required)
      .addColumn('updatedAt', types.instant, required)
      .addUniqueConstraint('membershipsByUser', ['userId', 'businessId']),
    schema
      .createIndex('membershipsByBusiness')
      .on('memberships')
      .column('businessId'),
    schema
      .createIndex('oneActiveMembership')
      .unique()
      .on('memberships')
      .column('userId')
      .where(sql.ref('status'), '=', 'active'),

    schema
      .createTable('invites')
      .addColumn('id', types.key, primary)
      .addColumn('code', types.key, required)
      .addColumn('businessId', types.key, ofBusiness)
      .addColumn('email', types.key, required)
      .addColumn('expiresAt', types.instant, required)
      .addColumn('usedBy', types.key, column =>
        column.references('users.id').onDelete('cascade'),
      )
      .addColumn('createdAt', types.instant, required)
      .addUniqueConstraint('invitesByEmail', ['email', 'code']),
    schema.createIndex('invitesByBusiness').on('invites').column('businessId'),
    schema.createIndex('invitesByUser').on('invites').column('usedBy'),
  ];
  for (const statement of statements) await statement.execute();
}
