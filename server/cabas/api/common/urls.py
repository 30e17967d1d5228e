from cabas.api.common import account, auth, chat, faq, geography, notifications

urlpatterns = [
    *account.urlpatterns,
    *auth.urlpatterns,
    *chat.urlpatterns,
    *faq.urlpatterns,
    *geography.urlpatterns,
    *notifications.urlpatterns,
]
