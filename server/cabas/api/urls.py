from django.urls import include, path

urlpatterns = [
    path("", include("cabas.api.deliverer.urls")),
    path("", include("cabas.api.common.urls")),
    path("", include("cabas.api.store.urls")),
    path("", include("cabas.api.agent.urls")),
]
