-- Scheduled jobs, where pg_cron exists. Without it, each clock-in does both for that member.
do $jobs$
begin
  if current_setting('cron.database_name', true) is distinct from current_database() then
    return;
  end if;

  create extension if not exists pg_cron;
  create extension if not exists pg_net with schema extensions;

  perform cron.schedule('auto-close', '*/10 * * * *', $$
    select net.http_post(
      url := address.decrypted_secret || '/functions/v1/auto-close',
      headers := jsonb_build_object('content-type', 'application/json', 'apikey', secret.decrypted_secret)
    )
    from vault.decrypted_secrets address, vault.decrypted_secrets secret
    where address.name = 'project_url' and secret.name = 'secret_key'
  $$);

  -- 02:00 WIB
  perform cron.schedule('delete-old-pings', '0 19 * * *', $$
    select private.delete_old_pings(array(select id from public.members))
  $$);
end $jobs$;
