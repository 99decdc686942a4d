-- Who has been told that someone they chatted with is in the fraud register.
create table shield_notices (
  about_user_id uuid not null references users on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (about_user_id, user_id)
);
create index on shield_notices (user_id);
