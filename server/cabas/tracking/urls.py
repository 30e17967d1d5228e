from django.urls import path

from cabas.tracking.views import show_tracking_page

urlpatterns = [path("t/<slug:token>", show_tracking_page)]
