from django.urls import path

from config import urls as production
from dev.e2e import views

urlpatterns = [
    path("e2e/areas", views.AreasView.as_view()),
    path("e2e/stores", views.StoresView.as_view()),
    path("e2e/users", views.UsersView.as_view()),
    path("e2e/deliveries/<uuid:delivery_id>/window", views.DeliveryWindowView.as_view()),
    path("e2e/tasks/<str:task_name>", views.TaskView.as_view()),
    *production.urlpatterns,
]

handler400 = production.handler400
handler404 = production.handler404
handler500 = production.handler500
