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
