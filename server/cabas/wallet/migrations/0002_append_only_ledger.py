from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION wallet_refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation
        USING MESSAGE = TG_OP || ' on ' || TG_TABLE_NAME || ' refused by ' || TG_NAME;
END $$;

CREATE TRIGGER wallet_ledger_no_delete BEFORE DELETE ON wallet_wallettransaction
FOR EACH ROW EXECUTE FUNCTION wallet_refuse_change();

CREATE TRIGGER wallet_ledger_settle_only BEFORE UPDATE ON wallet_wallettransaction
FOR EACH ROW
WHEN (OLD.status <> 'pending' OR to_jsonb(OLD) - 'status' <> to_jsonb(NEW) - 'status')
EXECUTE FUNCTION wallet_refuse_change();

CREATE TRIGGER wallet_withdrawal_no_delete BEFORE DELETE ON wallet_withdrawal
FOR EACH ROW EXECUTE FUNCTION wallet_refuse_change();

CREATE TRIGGER wallet_withdrawal_export_once BEFORE UPDATE ON wallet_withdrawal
FOR EACH ROW WHEN (OLD.batch_id IS NOT NULL AND NEW.batch_id IS DISTINCT FROM OLD.batch_id)
EXECUTE FUNCTION wallet_refuse_change();
"""


class Migration(migrations.Migration):
    dependencies = [("wallet", "0001_initial")]

    operations = [
        migrations.RunSQL(CREATE_TRIGGERS, "DROP FUNCTION wallet_refuse_change CASCADE"),
    ]
