"""The SMS gateway against Kannel and its fake SMS centre, with deploy/kannel.conf.

Needs Debian's packages kannel and kannel-extras.
"""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from string import Template
from urllib.parse import unquote_to_bytes

from django.conf import settings
from django.test import override_settings

from cabas.sms.kannel import GSM_ALPHABET, KannelSmsGateway
from proofs.processes import HOST, Service, find_free_ports, wait_until
from proofs.stack import SERVER_DIRECTORY, Stack

CONFIGURATION_PATH = SERVER_DIRECTORY.parent / "deploy" / "kannel.conf"
LINK = "https://cabas.example/t/0123456789abcdefghijkl"
BODIES = {
    "GSM accents": f"Marché Bellevue : livraison à 18:00, 6 € & plus. Code : 4072. {LINK}",
    "GSM alphabet": "".join(sorted(GSM_ALPHABET - {"\n", "\r"})),
    "Long GSM": "Marché Bellevue : votre commande est en route. " * 8 + f"Code : 4072. {LINK}",
    "Short UCS-2": "Île de Nantes : à bientôt. Code : 4072.",
    "Long UCS-2": "Épicerie de l’Île : commande reçue, à bientôt. " * 5 + f"Code : 4072. {LINK}",
}


def run_proof(stack: Stack) -> None:
    with run_kannel(stack) as sms_centre:
        for index, (label, body) in enumerate(BODIES.items()):
            segment_count = check_delivery(sms_centre, f"+3361234560{index}", body)
            print(f"{label}: {len(body)} characters arrived intact in {segment_count} segments")


def check_delivery(sms_centre: Service, phone: str, body: str) -> int:
    encoding = "utf-8" if GSM_ALPHABET.issuperset(body) else "utf-16-be"
    KannelSmsGateway().send(to=phone, body=body)
    try:
        wait_until(
            lambda: b"".join(list_segments(sms_centre, phone)) == body.encode(encoding),
            f"the text {body!r}",
            timeout=15,
        )
    except TimeoutError:
        print(sms_centre.read_log())
        raise
    return len(list_segments(sms_centre, phone))


def list_segments(sms_centre: Service, phone: str) -> list[bytes]:
    """Parse "<FROM TO text TEXT>", "<FROM TO ucs-2 DATA>" and "<FROM TO udh UDH data DATA>"."""
    segments = []
    for line in sms_centre.read_log().splitlines():
        kind, _, content = line.partition(f" {phone} ")[2].removesuffix(">").partition(" ")
        if kind == "text":
            segments.append(content.encode())
        elif kind:
            segments.append(unquote_to_bytes(content.split()[-1].replace("+", " ")))
    return segments


@contextmanager
def run_kannel(stack: Stack) -> Iterator[Service]:
    """Yield the fake SMS centre. Only ports, interfaces and paths differ from the shipped file."""
    admin_port, box_port, sendsms_port, centre_port = find_free_ports(4)
    directory = stack.directory / "kannel"
    (directory / "spool").mkdir(parents=True)
    (directory / "smsc.conf").write_text(
        f"group = smsc\nsmsc = fake\nport = {centre_port}\nconnect-allow-ip = {HOST}\n"
    )
    replacements = {
        "= 13000": f"= {admin_port}",
        "= 13001": f"= {box_port}",
        "= 13013": f"= {sendsms_port}",
        "0.0.0.0": HOST,
        "/var/spool/kannel": str(directory / "spool"),
        "/etc/kannel": str(directory),
    }
    configuration = Template(CONFIGURATION_PATH.read_text()).substitute(stack.environment)
    for shipped_value, local_value in replacements.items():
        configuration = configuration.replace(shipped_value, local_value)
    (directory / "kannel.conf").write_text(configuration)

    box_arguments = ["-v", "2", "kannel.conf"]
    centre_arguments = ["-H", HOST, "-r", str(centre_port), "-m", "0", "1 2 text unused"]
    services = [
        Service(["/usr/sbin/bearerbox", *box_arguments], directory / "bearerbox.log", admin_port),
        Service(["/usr/sbin/smsbox", *box_arguments], directory / "smsbox.log", sendsms_port),
        Service(["/usr/lib/kannel/test/fakesmsc", *centre_arguments], directory / "centre.log"),
    ]
    with ExitStack() as cleanup:
        for service in services:
            cleanup.callback(service.kill)
            service.start()
            service.wait_until_listening()
        with override_settings(KANNEL_URL=f"http://{HOST}:{sendsms_port}"):
            yield services[-1]
        box_logs = "".join(service.read_log() for service in services[:2])
        assert [text for text in (LINK, settings.KANNEL_PASSWORD) if text in box_logs] == []
