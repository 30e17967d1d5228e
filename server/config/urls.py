from django.contrib import admin
from django.urls import include, path

from config.health import report_health, report_readiness

admin.site.site_header = "Cabas administration"
admin.site.site_title = "Cabas"
admin.site.site_url = None
admin.site.enable_nav_sidebar = False

urlpatterns = [
    path("", include("cabas.api.urls")),
    path("", include("cabas.tracking.urls")),
    path("", include("cabas.accounts.urls")),
    path("health", report_health, name="health"),
    path("ready", report_readiness),
    path("admin/", admin.site.urls),
]

handler400 = "cabas.api.exceptions.handle_bad_request"
handler404 = "cabas.api.exceptions.handle_not_found"
handler500 = "cabas.api.exceptions.handle_server_error"
