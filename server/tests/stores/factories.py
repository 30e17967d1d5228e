import factory

from cabas.accounts.models import Role
from cabas.stores.models import StaffMember, Store, StoreCategory
from tests.accounts.factories import UserFactory


class StoreFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Store

    name = "Marché Bellevue"
    category = StoreCategory.SUPERMARKET
    address = "12 route de Vannes"
    postal_code = "44000"
    town = "Nantes"
    lat = 47.2184
    lon = -1.5536
    language = "en"


class StaffFactory(UserFactory):
    class Meta:
        skip_postgeneration_save = True

    role = Role.RETAILER_STAFF
    first_name = "Sam"

    @factory.post_generation
    def store(self, create, store):
        StaffMember.objects.create(user=self, store=store or StoreFactory())
