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
