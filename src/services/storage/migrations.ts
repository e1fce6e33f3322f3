import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** WatermelonDB erases a database that it cannot migrate: add a step for every SCHEMA_VERSION. */
export const migrations = schemaMigrations({ migrations: [] });
