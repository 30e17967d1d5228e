from cabas.api.agent import deliveries, threads, users

urlpatterns = [
    *deliveries.urlpatterns,
    *threads.urlpatterns,
    *users.urlpatterns,
]
