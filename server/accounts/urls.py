from django.urls import path

from accounts.views import account, auth

urlpatterns = [
    path("auth/signup", auth.SignupView.as_view()),
    path("auth/login", auth.LoginView.as_view()),
    path("auth/google", auth.GoogleLoginView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", auth.PasswordResetConfirmView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/entitlement", account.EntitlementView.as_view()),
]
