-- A stored reply is a copy of company data, so it goes when that data may no longer be shown.
create function private.withdraw_replies() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.deleted_at is not null then
    -- Their files are attachments, which the deletion has listed and removed by now.
    delete from public.assistant_messages where member_id = new.id;
    update public.assistant_messages
    set payload = '{}', named = '{}', outcome = null, text = case language
      when 'id' then 'Jawaban ini dihapus karena menyebut mantan anggota.'
      else 'This answer was removed because it named a former member.'
    end
    where company_id = new.company_id and new.id = any (named);
  else
    update public.assistant_messages
    set payload = '{}', named = '{}', text = case language
      when 'id' then 'Jawaban ini dihapus karena akses Anda berubah.'
      else 'This answer was removed because your access changed.'
    end
    where member_id = new.id and payload ? 'answers' and draft_id is null;
  end if;
  return null;
end $$;

create trigger withdraw_replies after update of deleted_at, permissions, role on public.members
for each row when (
  old.deleted_at is distinct from new.deleted_at or not new.permissions @> old.permissions or new.role > old.role
)
execute function private.withdraw_replies();
