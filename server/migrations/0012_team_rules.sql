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
