import { computeSha256 } from '../../src/computeSha256';
import { runQuery } from './temporaryDatabase';

/**
 * Gives each install ID a new group of `recordCount` records, far faster than the API could. Record N has
 * the change time N ms after the Unix epoch.
 */
export async function seedGroups(
  databaseUrl: string,
  installIds: string[],
  recordCount: number,
  { deleted = false } = {},
): Promise<void> {
  await runQuery(
    databaseUrl,
    `with members as (select hash, gen_random_uuid() as group_id from unnest($1::text[]) as hash),
       new_groups as (insert into sync_groups (id, clock) select group_id, now() from members),
       new_devices as (
         insert into devices (group_id, install_id_hash, linked_at) select group_id, hash, now() from members
       )
     insert into profiles (group_id, id, name, host, port, api_type, platform, trust_mode, vrf_note, site,
       deleted, updated_at, changed_at)
     select group_id, gen_random_uuid(), 'leaf-' || number, 'leaf-' || number || '.example.net', 443, 'nxapi',
       'nxos', 'tofu', 'management', 'DC1', $3, 'epoch', to_timestamp(number / 1000.0)
     from generate_series(1, $2::integer) as number cross join members
     order by number`,
    [installIds.map(computeSha256), recordCount, deleted],
  );
}
