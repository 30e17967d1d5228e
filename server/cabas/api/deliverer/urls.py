from cabas.api.deliverer import badges, dashboard, deliveries, referrals, routes, search, wallet

urlpatterns = [
    *badges.urlpatterns,
    *dashboard.urlpatterns,
    *deliveries.urlpatterns,
    *referrals.urlpatterns,
    *routes.urlpatterns,
    *search.urlpatterns,
    *wallet.urlpatterns,
]
