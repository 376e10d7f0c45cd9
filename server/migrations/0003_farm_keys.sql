-- Foreign keys delete these rows with their farm.
drop function before_farm_delete cascade;
