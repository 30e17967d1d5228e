from cabas.stores.models import StaffMember, Store, StoreCategory
from dev.demo.accounts import get_demo_user

SUPERMARKET = StoreCategory.SUPERMARKET
SPECIALIST = StoreCategory.SPECIALIST
INDEPENDENT = StoreCategory.INDEPENDENT

STORES = [
    ("Marché Bellevue", SUPERMARKET, "12 rue de Budapest", "44000", "Nantes", 47.2172, -1.5611),
    ("Cave des Halles", INDEPENDENT, "3 rue de Talensac", "44000", "Nantes", 47.2213, -1.5577),
    ("Fleurs de Loire", INDEPENDENT, "41 quai de la Fosse", "44000", "Nantes", 47.2093, -1.5668),
    ("Le Panier Vert", SPECIALIST, "96 route de Vannes", "44100", "Nantes", 47.2362, -1.5851),
    ("Halle Jules Verne", SUPERMARKET, "210 route de Paris", "44300", "Nantes", 47.2528, -1.5127),
    (
        "Comptoir de l’Île",
        SPECIALIST,
        "7 rue des Marchandises",
        "44200",
        "Nantes",
        47.2029,
        -1.5531,
    ),
    (
        "Grand Cellier",
        SUPERMARKET,
        "5 avenue des Lions",
        "44800",
        "Saint-Herblain",
        47.2441,
        -1.6152,
    ),
    ("Fromages & Cie", INDEPENDENT, "2 place de l’Église", "44700", "Orvault", 47.2562, -1.6034),
    ("Épicerie du Pont", SPECIALIST, "18 rue Félix Faure", "44400", "Rezé", 47.1884, -1.5489),
    ("Marché de la Sèvre", SUPERMARKET, "60 route de Clisson", "44120", "Vertou", 47.1838, -1.4934),
    ("Bio des Bords d’Erdre", SPECIALIST, "9 rue du Port", "44470", "Carquefou", 47.2961, -1.4947),
    ("La Table d’Anaïs", INDEPENDENT, "27 rue de Bretagne", "44880", "Sautron", 47.2634, -1.6688),
]
STORE_NAME_BY_STAFF = {"bellevue": "Marché Bellevue", "halles": "Cave des Halles"}


def load_demo_stores() -> None:
    Store.objects.bulk_create(
        Store(
            name=name,
            category=category,
            address=address,
            postal_code=postal_code,
            town=town,
            lat=lat,
            lon=lon,
        )
        for name, category, address, postal_code, town, lat, lon in STORES
    )
    for staff_name, store_name in STORE_NAME_BY_STAFF.items():
        StaffMember.objects.create(
            user=get_demo_user(staff_name), store=Store.objects.get(name=store_name)
        )


def list_demo_stores() -> list[Store]:
    """Return the stores in the order of STORES."""
    return [Store.objects.filter(name=row[0]).earliest("created_at") for row in STORES]
