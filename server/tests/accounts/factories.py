from datetime import date

import factory

from cabas.accounts.models import Role, User, UserStatus

PASSWORD = "correct-horse-42"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    status = UserStatus.ACTIVE
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    first_name = "Camille"
    language = "en"
    password = factory.django.Password(PASSWORD)


class DelivererFactory(UserFactory):
    role = Role.DELIVERER
    phone = factory.Sequence(lambda index: f"+3361{index:07d}")
    birth_date = date(1990, 5, 17)
    has_car = True


class AgentFactory(UserFactory):
    role = Role.AGENT
    first_name = "Nora"
