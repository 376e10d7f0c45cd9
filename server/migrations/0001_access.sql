-- Requests never run as the tables' owner. They run as truffle_member, bound by the policies
-- below, or as truffle_gate, which reaches the sign-in tables and no farm.
do $$
declare name text;
begin
  foreach name in array array['truffle_member', 'truffle_gate'] loop
    begin
      if not exists (select from pg_roles where rolname = name) then
        execute format('create role %I nologin', name);
      end if;
      -- From PostgreSQL 16, a role's creator cannot switch to it without this grant.
      execute format('grant %I to current_user', name);
    exception
      -- Roles belong to the cluster: another database may be creating them right now.
      when duplicate_object or unique_violation then null;
      when insufficient_privilege then
        if not exists (select from pg_roles where rolname = name and pg_has_role(oid, 'member')) then
          raise;
        end if;
    end;
  end loop;
end $$;
--> statement-breakpoint
grant select, insert, update, delete on users, identities, sessions, sign_in_codes, rate_limits
  to truffle_gate;
--> statement-breakpoint
create function me() returns uuid language sql stable as $$
  select nullif(current_setting('truffle.user_id', true), '')::uuid
$$;
--> statement-breakpoint
-- The caller's farms where their role is this one or a higher one. Every policy calls it, and
-- only in PL/pgSQL is its plan kept between statements.
create function farms_as(least_role member_role) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(select farm_id from memberships where user_id = me() and role <= least_role);
end $$;
--> statement-breakpoint
-- Orders a farm's writers. The role is read after the wait, so it is current.
create function lock_farm(farm uuid) returns member_role
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from farms where id = farm and id = any (farms_as('viewer')) for no key update;
  return (select role from memberships where farm_id = farm and user_id = me());
end $$;
--> statement-breakpoint
create function create_farm(farm uuid, farm_name text, month integer, money text, zone text)
returns void language sql security definer set search_path = public, pg_temp as $$
  with created as (
    insert into farms (id, name, season_start_month, currency, time_zone, created_by)
    values (farm, farm_name, month, money, zone, me())
    on conflict do nothing returning id
  )
  insert into memberships (farm_id, user_id, role) select id, me(), 'owner' from created
$$;
--> statement-breakpoint
create function accept_invite(typed text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare invite invites;
begin
  perform from farms where id = (select farm_id from invites where code = typed) for no key update;
  select * into invite from invites
    where code = typed and status = 'open' and expires_at > now() for update;
  if not found then return null; end if;
  insert into memberships (farm_id, user_id, role) values (invite.farm_id, me(), invite.role)
    on conflict do nothing;
  -- A member who tries the code keeps their role and leaves it for the person it was meant for.
  if found then
    update invites set status = 'used', used_by = me() where code = typed;
    delete from departures where farm_id = invite.farm_id and user_id = me();
  end if;
  return invite.farm_id;
end $$;
--> statement-breakpoint
-- A Worker's entry can bring back a deleted dog or type, which the Worker cannot otherwise touch.
create function revive(farm uuid, target uuid, new_version integer) returns void
language sql security definer set search_path = public, pg_temp as $$
  update dogs
    set deleted_at = null, active = false, version = new_version,
      updated_at = greatest(now(), updated_at + interval '1 ms')
    where farm_id = farm and farm = any (farms_as('worker')) and id = target
      and deleted_at is not null
      and (exists (select from harvests where farm_id = farm and dog_id = target)
        or exists (select from care_events where farm_id = farm and dog_id = target));
  update activity_types
    set deleted_at = null, archived = true, version = new_version,
      updated_at = greatest(now(), updated_at + interval '1 ms')
    where farm_id = farm and farm = any (farms_as('worker')) and id = target
      and deleted_at is not null
      and exists (select from activities where farm_id = farm and type_id = target);
$$;
--> statement-breakpoint
create function after_membership_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare farm_remains boolean;
begin
  perform from farms where id = old.farm_id for no key update;
  farm_remains := found;
  if farm_remains and old.role = 'owner' and (tg_op = 'DELETE' or new.role <> 'owner') then
    if not exists (select from memberships where farm_id = old.farm_id and role = 'owner') then
      raise exception 'lastOwner';
    end if;
    -- Or a former Owner could let themselves back in.
    update invites set status = 'revoked'
      where farm_id = old.farm_id and created_by = old.user_id and status = 'open';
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
create trigger membership_changed after update or delete on memberships
  for each row execute function after_membership_change();
--> statement-breakpoint
-- These tables have no foreign key to their farm. They go first, as they name its plots and dogs.
create function before_farm_delete() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from harvests where farm_id = old.id and version > 0;
  delete from activities where farm_id = old.id and version > 0;
  delete from applied_changes where farm_id = old.id;
  return old;
end $$;
--> statement-breakpoint
create trigger farm_deleted before delete on farms
  for each row execute function before_farm_delete();
--> statement-breakpoint
revoke execute on function farms_as, lock_farm, create_farm, accept_invite, revive from public;
--> statement-breakpoint
grant execute on function farms_as, lock_farm, create_farm, accept_invite, revive to truffle_member;
--> statement-breakpoint
alter table users enable row level security;
--> statement-breakpoint
grant select, update (display_name), delete on users to truffle_member;
--> statement-breakpoint
create policy read on users for select to truffle_member
  using (id = (select me()) or id in (select user_id from memberships));
--> statement-breakpoint
create policy edit on users for update to truffle_member
  using (id = (select me()));
--> statement-breakpoint
create policy remove on users for delete to truffle_member
  using (id = (select me()));
--> statement-breakpoint
create policy gate on users to truffle_gate using (true);
--> statement-breakpoint
alter table farms enable row level security;
--> statement-breakpoint
grant select, update (name, season_start_month, currency, time_zone), delete on farms to truffle_member;
--> statement-breakpoint
create policy read on farms for select to truffle_member
  using (id = any ((select farms_as('viewer'))::uuid[]));
--> statement-breakpoint
create policy edit on farms for update to truffle_member
  using (id = any ((select farms_as('manager'))::uuid[]));
--> statement-breakpoint
create policy remove on farms for delete to truffle_member
  using (id = any ((select farms_as('owner'))::uuid[]));
--> statement-breakpoint
alter table memberships enable row level security;
--> statement-breakpoint
grant select, update (role), delete on memberships to truffle_member;
--> statement-breakpoint
create policy read on memberships for select to truffle_member
  using (farm_id = any ((select farms_as('viewer'))::uuid[]));
--> statement-breakpoint
create policy edit on memberships for update to truffle_member
  using (farm_id = any ((select farms_as('owner'))::uuid[]));
--> statement-breakpoint
create policy remove on memberships for delete to truffle_member
  using (user_id = (select me()) or farm_id = any ((select farms_as('owner'))::uuid[]));
--> statement-breakpoint
alter table departures enable row level security;
--> statement-breakpoint
grant select on departures to truffle_member;
--> statement-breakpoint
create policy read on departures for select to truffle_member
  using (user_id = (select me()));
--> statement-breakpoint
alter table invites enable row level security;
--> statement-breakpoint
grant select, insert, update (status) on invites to truffle_member;
--> statement-breakpoint
create policy manage on invites for all to truffle_member
  using (farm_id = any ((select farms_as('owner'))::uuid[]));
--> statement-breakpoint
alter table commits enable row level security;
--> statement-breakpoint
grant select, insert on commits to truffle_member;
--> statement-breakpoint
create policy read on commits for select to truffle_member
  using (farm_id = any ((select farms_as('viewer'))::uuid[]));
--> statement-breakpoint
create policy add on commits for insert to truffle_member
  with check (farm_id = any ((select farms_as('worker'))::uuid[]));
--> statement-breakpoint
alter table applied_changes enable row level security;
--> statement-breakpoint
grant select, insert, update (outcome) on applied_changes to truffle_member;
--> statement-breakpoint
create policy own on applied_changes for all to truffle_member
  using (user_id = (select me()) and farm_id = any ((select farms_as('viewer'))::uuid[]));
--> statement-breakpoint
alter table media enable row level security;
--> statement-breakpoint
grant select, insert, delete on media to truffle_member;
--> statement-breakpoint
create policy read on media for select to truffle_member
  using (farm_id = any ((select farms_as('viewer'))::uuid[]));
--> statement-breakpoint
create policy add on media for insert to truffle_member
  with check (farm_id = any ((select farms_as('manager'))::uuid[]));
--> statement-breakpoint
create policy remove on media for delete to truffle_member
  using (farm_id = any ((select farms_as('manager'))::uuid[]));
--> statement-breakpoint
-- The notebook's tables. Nobody may delete a row outright, or change whose it is.
do $$
declare
  name text; reader text; writer text;
  has_role constant text := 'farm_id = any ((select farms_as(%L))::uuid[])';
  own constant text := ' and created_by = (select me())';
begin
  for name, reader, writer in values
    ('plots', 'viewer', 'manager'),
    ('hoses', 'viewer', 'manager'),
    ('activity_types', 'viewer', 'manager'),
    ('dogs', 'viewer', 'manager'),
    ('activities', 'viewer', 'worker'),
    ('harvests', 'viewer', 'worker'),
    ('care_events', 'viewer', 'manager'),
    ('transactions', 'manager', 'manager')
  loop
    execute format('alter table %I enable row level security', name);
    execute format('grant select, insert, update (%s) on %I to truffle_member', (
      select string_agg(quote_ident(attname), ', ') from pg_attribute
      where attrelid = name::regclass and attnum > 0
        and attname not in ('farm_id', 'id', 'created_by', 'ordinal')
    ), name);
    execute format('create policy read on %I for select to truffle_member using (%s)',
      name, format(has_role, reader));
    execute format('create policy add on %I for insert to truffle_member with check (%s)',
      name, format(has_role, writer) || own);
    execute format('create policy edit on %I for update to truffle_member using (%s or %s)',
      name, format(has_role, 'manager'), format(has_role, writer) || own);
  end loop;
end $$;
