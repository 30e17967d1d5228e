from datetime import time

from cabas.routes.services import Endpoint, create_route
from dev.demo.accounts import OTHER_DELIVERER_NAMES, get_demo_user

WEEKDAYS = [0, 1, 2, 3, 4]
WEDNESDAY_AND_SATURDAY = [2, 5]
EVERY_DAY = list(range(7))

OFFICE = Endpoint(postal_code="44000", address="1 rue de Valmy", lat=47.2135, lon=-1.5440)
CITY_CENTRE = Endpoint(postal_code="44000", lat=47.2140, lon=-1.5585)
COMMUTER_POSTAL_CODES = ["44700", "44400", "44880", "44800", "44120", "44470"]
# Morning departures are shared by few drivers and evening ones by all, for the coverage forecast.
COMMUTER_TIMES = [time(8, 30), time(12, 15), time(17, 45), time(19)]


def load_demo_routes() -> None:
    camille = get_demo_user("camille")
    create_route(
        user=camille,
        name="Work → home",
        start=OFFICE,
        end=Endpoint(postal_code="44880"),
        days=WEEKDAYS,
        depart_time=time(17, 30),
    )
    create_route(
        user=camille,
        name="Swimming pool",
        start=CITY_CENTRE,
        end=Endpoint(postal_code="44120"),
        days=WEDNESDAY_AND_SATURDAY,
        depart_time=time(9, 45),
    )
    commuters = zip(OTHER_DELIVERER_NAMES, COMMUTER_POSTAL_CODES, strict=True)
    for index, (name, postal_code) in enumerate(commuters):
        for depart_time in COMMUTER_TIMES[index // 2 :]:
            create_route(
                user=get_demo_user(name),
                name=f"Commute at {depart_time:%H:%M}",
                start=CITY_CENTRE,
                end=Endpoint(postal_code=postal_code),
                days=EVERY_DAY,
                depart_time=depart_time,
            )
