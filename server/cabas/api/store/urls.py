from cabas.api.store import coverage, imports, orders, pickups, profile, statements

urlpatterns = [
    *coverage.urlpatterns,
    *imports.urlpatterns,
    *orders.urlpatterns,
    *pickups.urlpatterns,
    *profile.urlpatterns,
    *statements.urlpatterns,
]
