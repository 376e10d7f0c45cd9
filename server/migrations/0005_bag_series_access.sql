alter table bag_series enable row level security;
--> statement-breakpoint
grant select, insert on bag_series to truffle_member;
--> statement-breakpoint
create policy read on bag_series for select to truffle_member
  using (farm_id = any ((select farms_as('worker'))::uuid[]));
--> statement-breakpoint
create policy add on bag_series for insert to truffle_member
  with check (farm_id = any ((select farms_as('worker'))::uuid[]));
