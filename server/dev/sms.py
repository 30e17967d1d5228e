import json

from django.conf import settings


class FileSmsGateway:
    """Appends each SMS as a JSON line to `sms.jsonl` in `VAR_DIRECTORY`."""

    def send(self, *, to: str, body: str) -> None:
        with (settings.VAR_DIRECTORY / "sms.jsonl").open("a", encoding="utf-8") as log_file:
            log_file.write(json.dumps({"to": to, "body": body}, ensure_ascii=False) + "\n")
