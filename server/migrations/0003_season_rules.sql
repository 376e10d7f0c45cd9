-- Foreign keys delete these rows with their farm.
drop function before_farm_delete cascade;
--> statement-breakpoint
alter table bag_series enable row level security;
--> statement-breakpoint
grant select, insert on bag_series to truffle_member;
--> statement-breakpoint
create policy read on bag_series for select to truffle_member
  using (farm_id = any ((select farms_as('worker'))::uuid[]));
--> statement-breakpoint
create policy add on bag_series for insert to truffle_member
  with check (farm_id = any ((select farms_as('worker'))::uuid[]));
--> statement-breakpoint
-- Notes each loss of access, so that it can be made again after a restore.
create function note_removal() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare was jsonb := to_jsonb(old);
begin
  if current_setting('truffle.repeating', true) = 'on' then return null; end if;
  -- What goes with its farm or its account needs no note of its own.
  if was ? 'farm_id' and not exists (select from farms where id = (was ->> 'farm_id')::uuid)
    or was ? 'user_id' and not exists (select from users where id = (was ->> 'user_id')::uuid)
  then return null; end if;
  insert into removals (kind, farm_id, subject, role) values (
    tg_argv[0], (was ->> 'farm_id')::uuid, was ->> tg_argv[1],
    case when tg_argv[0] = 'roleChanged' then (to_jsonb(new) ->> 'role')::member_role end
  );
  return null;
end $$;
--> statement-breakpoint
create trigger note_removal after delete on memberships
  for each row execute function note_removal('memberRemoved', 'user_id');
--> statement-breakpoint
create trigger note_role after update on memberships
  for each row when (old.role <> new.role) execute function note_removal('roleChanged', 'user_id');
--> statement-breakpoint
create trigger note_removal after delete on farms
  for each row execute function note_removal('farmDeleted', 'id');
--> statement-breakpoint
create trigger note_removal after delete on users
  for each row execute function note_removal('accountDeleted', 'id');
--> statement-breakpoint
create trigger note_removal after delete on sessions
  for each row execute function note_removal('signedOut', 'token_hash');
--> statement-breakpoint
create trigger note_removal after update on invites
  for each row when (old.status = 'open' and new.status <> 'open')
  execute function note_removal('inviteClosed', 'code');
--> statement-breakpoint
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
--> statement-breakpoint
grant select, insert, delete on ended_sessions to truffle_gate;
--> statement-breakpoint
grant update (sees_positions) on memberships to truffle_member;
--> statement-breakpoint
create function before_user_delete() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into ended_sessions (token_hash, ending, expires_at)
    select token_hash, 'accountDeleted', expires_at from sessions where user_id = old.id
    on conflict do nothing;
  return old;
end $$;
--> statement-breakpoint
create trigger user_deleted before delete on users
  for each row execute function before_user_delete();
--> statement-breakpoint
-- An address is told to its user, and to the Owners of a farm that the user is in.
create function email_of(person uuid, farm uuid) returns text
language sql stable security definer set search_path = public, pg_temp as $$
  select min(subject) from identities
    where user_id = person and issuer = 'email'
      and (person = me() or farm = any (farms_as('owner'))
        and exists (select from memberships where farm_id = farm and user_id = person))
$$;
--> statement-breakpoint
-- A deleted account takes its departures with it, and so its name.
create function former_members(farm uuid) returns table (user_id uuid, display_name text)
language sql stable security definer set search_path = public, pg_temp as $$
  select users.id, users.display_name from departures join users on users.id = departures.user_id
    where farm_id = farm and reason = 'memberRemoved' and farm = any (farms_as('viewer'))
$$;
--> statement-breakpoint
-- Gives no row for a code that is not valid.
create function use_invite(typed text) returns table (farm uuid, already_member boolean)
language plpgsql security definer set search_path = public, pg_temp as $$
declare invite invites;
begin
  perform from farms where id = (select farm_id from invites where code = typed) for no key update;
  select * into invite from invites where code = typed for update;
  farm := invite.farm_id;
  already_member := exists (select from memberships where farm_id = farm and user_id = me());
  if already_member and invite.used_by = me() then
    -- A repeat, after a lost reply.
    already_member := false;
    return next;
  elsif invite.status = 'open' and invite.expires_at > now() then
    -- A member who tries the code keeps their role and leaves it for the person it was meant for.
    if not already_member then
      -- An Owner who left cannot let themselves back in.
      if invite.created_by = me() then return; end if;
      insert into memberships (farm_id, user_id, role, sees_positions)
        values (farm, me(), invite.role, invite.sees_positions);
      update invites set status = 'used', used_by = me() where code = typed;
      delete from departures where farm_id = farm and user_id = me();
    end if;
    return next;
  end if;
end $$;
--> statement-breakpoint
-- The grants of 0001 name it, and are run again after a restore.
create or replace function accept_invite(typed text) returns uuid language sql as $$
  select farm from use_invite(typed)
$$;
--> statement-breakpoint
revoke execute on function email_of, former_members, use_invite from public;
--> statement-breakpoint
grant execute on function email_of, former_members, use_invite to truffle_member;
--> statement-breakpoint
create or replace function after_membership_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare farm_remains boolean;
begin
  perform from farms where id = old.farm_id for no key update;
  farm_remains := found;
  if farm_remains and (tg_op = 'DELETE' or old.role = 'owner' and new.role <> 'owner') then
    if not exists (select from memberships where farm_id = old.farm_id and role = 'owner') then
      raise exception 'lastOwner';
    end if;
    -- The invites of an Owner who steps down pass to the others. One who is put out loses them.
    if old.user_id is distinct from me() then
      update invites set status = 'revoked'
        where farm_id = old.farm_id and created_by = old.user_id and status = 'open';
    end if;
  end if;
  if tg_op = 'DELETE' then
    insert into departures (farm_id, user_id, reason)
      select old.farm_id, id, case when farm_remains then 'memberRemoved' else 'farmDeleted' end
      from users where id = old.user_id
      on conflict (user_id, farm_id) do update set reason = excluded.reason;
  end if;
  return null;
end $$;
--> statement-breakpoint
-- The caller's farms where they are not shown where others dug.
create function farms_hiding_positions() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(
    select farm_id from memberships where user_id = me() and role > 'manager' and not sees_positions
  );
end $$;
--> statement-breakpoint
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
--> statement-breakpoint
-- Deletes a farm for all who use it. The server then removes its rows, a slice at a time.
create function close_farm(farm uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if lock_farm(farm) is distinct from 'owner' then return; end if;
  insert into removals (kind, subject) values ('farmDeleted', farm::text);
  insert into closed_farms (farm_id) values (farm);
  delete from invites where farm_id = farm;
  delete from memberships where farm_id = farm;
end $$;
--> statement-breakpoint
revoke execute on function close_farm from public;
--> statement-breakpoint
grant execute on function close_farm to truffle_member;
--> statement-breakpoint
create trigger note_positions after update on memberships
  for each row when (old.sees_positions and not new.sees_positions)
  execute function note_removal('positionsHidden', 'user_id');
--> statement-breakpoint
create or replace function after_membership_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare farm_remains boolean;
begin
  perform from farms where id = old.farm_id for no key update;
  farm_remains := found and not exists (select from closed_farms where farm_id = old.farm_id);
  if farm_remains and (tg_op = 'DELETE' or old.role = 'owner' and new.role <> 'owner') then
    if not exists (select from memberships where farm_id = old.farm_id and role = 'owner') then
      raise exception 'lastOwner';
    end if;
    -- The invites of an Owner who steps down pass to the others. One who is put out loses them.
    if old.user_id is distinct from me() then
      update invites set status = 'revoked'
        where farm_id = old.farm_id and created_by = old.user_id and status = 'open';
    end if;
  end if;
  if tg_op = 'DELETE' then
    insert into departures (farm_id, user_id, reason)
      select old.farm_id, id, case when farm_remains then 'memberRemoved' else 'farmDeleted' end
      from users where id = old.user_id
      on conflict (user_id, farm_id) do update set reason = excluded.reason;
  end if;
  return null;
end $$;
--> statement-breakpoint
create or replace function note_removal() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare was jsonb := to_jsonb(old);
begin
  if current_setting('truffle.repeating', true) = 'on' then return null; end if;
  -- What goes with its farm or its account needs no note of its own.
  if was ? 'farm_id' and not exists (select from farms where id = (was ->> 'farm_id')::uuid)
    or exists (select from closed_farms where farm_id = (was ->> 'farm_id')::uuid)
    or was ? 'user_id' and not exists (select from users where id = (was ->> 'user_id')::uuid)
  then return null; end if;
  insert into removals (kind, farm_id, subject, role) values (
    tg_argv[0], (was ->> 'farm_id')::uuid, was ->> tg_argv[1],
    case when tg_argv[0] = 'roleChanged' then (to_jsonb(new) ->> 'role')::member_role end
  );
  return null;
end $$;
