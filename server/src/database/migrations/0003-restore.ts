import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table households add column restore_cutoff bigint;

    -- docs/hosting.md calls this. As part of the backup, it always matches the backup's schema.
    create procedure finish_restore(stopped_at timestamptz) language sql as $$
      -- The lost database may have sent these texts, and those of commands that devices repeat.
      update texts set status = 'sending', deadline = 0;
      update households set restore_cutoff = extract(epoch from least(stopped_at, now())) * 1000;
      -- These may have been used up.
      delete from invites;
      delete from one_time_codes;
    $$;
  `.execute(database);
}
