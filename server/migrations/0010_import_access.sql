alter table imports enable row level security;
--> statement-breakpoint
alter table import_batches enable row level security;
--> statement-breakpoint
grant select, insert, update (added, undone_at, settled, actor) on imports to truffle_member;
--> statement-breakpoint
grant select, insert, delete on import_batches to truffle_member;
--> statement-breakpoint
create policy manage on imports for all to truffle_member
  using (farm_id = any ((select farms_as('manager'))::uuid[]))
  with check (farm_id = any ((select farms_as('manager'))::uuid[]) and actor = (select me()));
--> statement-breakpoint
create policy manage on import_batches for all to truffle_member
  using (farm_id = any ((select farms_as('manager'))::uuid[]));
--> statement-breakpoint
-- At its start the server asks what was cut short, and then acts as the member who began it.
create function unsettled_imports() returns table (farm_id uuid, id uuid, actor uuid)
language sql stable security definer set search_path = public, pg_temp as $$
  select farm_id, id, actor from imports where not settled
$$;
--> statement-breakpoint
revoke execute on function unsettled_imports from public;
--> statement-breakpoint
grant execute on function unsettled_imports to truffle_gate;
