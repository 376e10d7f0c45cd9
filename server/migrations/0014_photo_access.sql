grant update (unused_since) on media to truffle_member;
--> statement-breakpoint
create policy mark on media for update to truffle_member
  using (farm_id = any ((select farms_as('manager'))::uuid[]));
--> statement-breakpoint
-- A Worker's entry arrives before its photos, so the entry is what admits them.
create policy attach on media for insert to truffle_member
  with check (
    farm_id = any ((select farms_as('worker'))::uuid[])
    and exists (
      select from (
        select farm_id, created_by, photos from harvests
        union all select farm_id, created_by, photos from digs
        union all select farm_id, created_by, photos from activities
      ) entry
      where entry.farm_id = media.farm_id and entry.photos is not null
        and entry.created_by = (select me())
        and '/farms/' || media.farm_id || '/media/' || media.id = any (entry.photos)
    )
  );
